create sequence legal_request_numbers start 100001;
grant usage on sequence legal_request_numbers to insurance_customer;

-- The dispute may be with the insurer or its agency, so clerks have no privilege here.
create table legal_requests (
  customer_id uuid not null references customers,
  id uuid not null,
  number text not null unique default 'R-' || nextval('legal_request_numbers'),
  -- Null once the contract has passed to another customer.
  contract_id uuid,
  contract_number text not null,
  topic text not null,
  description text not null,
  callback_phone text not null,
  -- Null for "as soon as possible".
  callback_at timestamptz(3),
  created_at timestamptz(3) not null,
  primary key (customer_id, id),
  foreign key (customer_id, contract_id) references contracts
);
create index on legal_requests (customer_id, created_at, id);
call allow_customer('select, insert', 'legal_requests');
call allow_desk('LEGAL_DESK', 'select', 'legal_requests');
call allow('insurance_import', 'select (customer_id, contract_id), update (contract_id)',
  'legal_requests', 'true');
