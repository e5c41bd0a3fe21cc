-- Set only for cover that was bought in the app.
alter table contracts
  add cover_product text,
  add cover_starts_at timestamptz(3),
  add withdrawable_until date,
  add withdrawn_at timestamptz(3),
  -- The contract of the year before.
  add renews_id uuid;
