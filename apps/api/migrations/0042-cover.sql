create table quotes (
  customer_id uuid not null references customers,
  id uuid not null default gen_random_uuid(),
  product text not null,
  start_date date not null,
  end_date date not null,
  tag text,
  vehicle_make text,
  vehicle_number text,
  -- For a renewal: the contract of the year before, and the tag that it had.
  renews_id uuid,
  previous_tag text,
  net_cents integer not null,
  tax_percent integer not null,
  tax_cents integer not null,
  terms_version text not null,
  expires_at timestamptz(3) not null,
  primary key (customer_id, id)
);
create index on quotes (expires_at);
call allow_customer('select, insert', 'quotes');
call allow_clerk('select', 'quotes');
call allow('insurance_jobs', 'select, delete', 'quotes', 'true');

-- Has the id of its quote, so a quote is bought once.
create table purchases (
  customer_id uuid not null,
  id uuid not null,
  -- Null once the contract has moved to another customer.
  contract_id uuid,
  contract_number text not null,
  charge_id uuid not null,
  advice text not null check (advice in ('NEED_CONFIRMED', 'WAIVED')),
  advice_text text not null,
  consent_text text not null,
  withdrawal_text text,
  -- The digests under which the two documents are kept in the file store.
  information_sheet text not null,
  terms text not null,
  bought_at timestamptz(3) not null,
  issued_tag text,
  reminded_at timestamptz(3),
  refund_paid_at timestamptz(3),
  primary key (customer_id, id),
  unique (customer_id, contract_id),
  foreign key (customer_id, id) references quotes,
  -- The purchase is written first, since its key is what stops a second one.
  foreign key (customer_id, contract_id) references contracts deferrable initially deferred,
  foreign key (customer_id, charge_id) references debits deferrable initially deferred
);
call allow_customer('select, insert', 'purchases');
call allow_clerk('select, update (issued_tag, refund_paid_at)', 'purchases');
call allow('insurance_jobs', 'select, update (reminded_at)', 'purchases', 'true');
call allow('insurance_import', 'select (customer_id, contract_id), update (contract_id)',
  'purchases', 'true');

create sequence policy_numbers start 100001;
grant usage on sequence policy_numbers to insurance_customer;

grant insert, update (status, withdrawn_at) on contracts to insurance_customer;
grant update (insured_object) on contracts to insurance_clerk;
grant select on contracts to insurance_jobs;
create policy bought_cover on contracts for select to insurance_jobs
  using (cover_product is not null);
create index on contracts (cover_product, end_date) where cover_product is not null;
create unique index on contracts (renews_id) where renews_id is not null and withdrawn_at is null;
