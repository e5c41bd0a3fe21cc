-- What a customer asked to have changed. It takes effect when a clerk confirms it.
create table profile_changes (
  customer_id uuid not null references customers,
  id uuid not null default gen_random_uuid(),
  part text not null check (part in ('ADDRESS', 'PHONE', 'EMAIL', 'BANK_ACCOUNT')),
  state text not null
    check (state in ('AWAITING_CODE', 'PENDING', 'CONFIRMED', 'REJECTED', 'WITHDRAWN')),
  -- The part's fields, under the names of their columns in `customers` or `bank_accounts`.
  old_values jsonb not null,
  new_values jsonb not null,
  -- The customer has entered a code that went to the new number or address.
  verified boolean not null default false,
  rejection_reason text,
  requested_at timestamptz(3) not null,
  decided_at timestamptz(3),
  -- Confirmed here, while the policy system's files may still bring the old values.
  ahead_of_import boolean not null default false,
  primary key (customer_id, id)
);
create unique index on profile_changes (customer_id, part)
  where state in ('AWAITING_CODE', 'PENDING');
create index on profile_changes (customer_id) where ahead_of_import;

call allow_customer('select, insert, update (state, verified)', 'profile_changes');
call allow_clerk(
  'select, update (state, old_values, rejection_reason, decided_at, ahead_of_import)',
  'profile_changes');
call allow('insurance_jobs', 'select', 'profile_changes', 'true');
call allow('insurance_import', 'select, update (ahead_of_import)', 'profile_changes', 'true');

grant update (street, postcode, city, country, phone, email) on customers to insurance_clerk;
