create sequence assistance_case_numbers start 100001;
grant usage on sequence assistance_case_numbers to insurance_customer;

create table assistance_cases (
  customer_id uuid not null references customers,
  id uuid not null,
  number text not null unique default 'A-' || nextval('assistance_case_numbers'),
  -- Null once the contract has passed to another customer.
  contract_id uuid,
  contract_number text not null,
  vehicle text,
  problem text not null check (problem in ('ACCIDENT', 'BREAKDOWN', 'FLAT_TYRE', 'KEYS', 'OTHER')),
  lat double precision,
  lng double precision,
  accuracy_metres integer,
  address text,
  callback_phone text,
  created_at timestamptz(3) not null,
  help_expected_at timestamptz(3),
  cancelled_at timestamptz(3),
  primary key (customer_id, id),
  foreign key (customer_id, contract_id) references contracts,
  check ((lat is null) = (lng is null) and (lat is not null or address is not null))
);
create index on assistance_cases (customer_id, created_at);
call allow_customer('select, insert, update (cancelled_at)', 'assistance_cases');
call allow_desk('ASSISTANCE_DESK', 'select, update (help_expected_at)', 'assistance_cases');
call allow('insurance_import', 'select (customer_id, contract_id), update (contract_id)',
  'assistance_cases', 'true');
