create sequence claim_numbers start 100001;
grant usage on sequence claim_numbers to insurance_customer;

create table claims (
  customer_id uuid not null references customers,
  id uuid not null,
  number text not null unique,
  -- Null once the contract has passed to another customer. The claim stays with who reported it,
  -- and so keeps its own note of what the contract was.
  contract_id uuid,
  contract_number text not null,
  contract_kind contract_kind not null,
  contract_product text,
  occurred_at timestamptz(3) not null,
  place text not null,
  description text not null,
  iban text,
  state text not null
    check (state in ('SUBMITTED', 'IN_REVIEW', 'INFO_REQUESTED', 'SETTLED', 'REJECTED')),
  submitted_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  primary key (customer_id, id),
  foreign key (customer_id, contract_id) references contracts
);
create index on claims (customer_id, submitted_at, id);
call allow_customer('select, insert, update (state, updated_at)', 'claims');
call allow_clerk('select, update (state, updated_at)', 'claims');
call allow('insurance_import', 'select (customer_id, contract_id), update (contract_id)',
  'claims', 'true');

-- Telling the agency is telling the insurer, so these rows are receipts: no role may change one.
create table claim_events (
  customer_id uuid not null,
  id uuid not null,
  claim_id uuid not null,
  step text not null check (step in (
    'SUBMIT', 'ADD_INFORMATION', 'START_REVIEW', 'REQUEST_INFORMATION', 'SETTLE', 'REJECT'
  )),
  happened_at timestamptz(3) not null,
  -- The clerk's name as it was signed.
  author_name text,
  text text,
  requested_items text[] not null default '{}',
  amount_cents integer check (amount_cents > 0),
  primary key (customer_id, id),
  foreign key (customer_id, claim_id) references claims
);
create index on claim_events (customer_id, claim_id, happened_at);
call allow_customer('select, insert', 'claim_events');
call allow_clerk('select, insert', 'claim_events');
