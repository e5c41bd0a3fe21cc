-- A customer's latest mandate is the one on file. Earlier ones stay for the debits that name them.
create table mandates (
  customer_id uuid not null references customers,
  id uuid not null default gen_random_uuid(),
  reference text not null unique check (length(reference) <= 35),
  creditor_id text not null,
  payer_name text not null,
  iban text not null,
  street text,
  house_number text,
  postcode text,
  city text,
  country text not null,
  accepted_text text not null,
  signed_on date not null,
  created_at timestamptz(3) not null,
  primary key (customer_id, id)
);
call allow_customer('select, insert', 'mandates');
call allow_clerk('select', 'mandates');
call allow('insurance_jobs', 'select', 'mandates', 'true');

-- Never changed: a mistake or a withdrawal is another entry. The balance is their sum.
create table account_entries (
  customer_id uuid not null references customers,
  id uuid not null default gen_random_uuid(),
  contract_id uuid,
  kind text not null check (kind in ('CHARGE', 'PAYMENT', 'REFUND')),
  -- Above zero is in the customer's favour.
  amount_cents integer not null,
  text text not null,
  booked_at timestamptz(3) not null,
  primary key (customer_id, id),
  foreign key (customer_id, contract_id) references contracts
);
create index on account_entries (customer_id, booked_at, id);
call allow_customer('select, insert', 'account_entries');
call allow_clerk('select, insert', 'account_entries');
call allow('insurance_jobs', 'select, insert', 'account_entries', 'true');
call allow('insurance_import', 'select (customer_id, contract_id), update (contract_id)',
  'account_entries', 'true');

create table debit_files (
  id uuid primary key,
  created_at timestamptz(3) not null,
  debit_count integer not null,
  total_cents bigint not null,
  gzipped_xml bytea not null
);
create index on debit_files (created_at, id);
call allow('insurance_administrator', 'select', 'debit_files', 'true');
call allow('insurance_jobs', 'insert', 'debit_files', 'true');

-- A debit has the id of the charge that it collects.
create table debits (
  customer_id uuid not null,
  id uuid not null,
  mandate_id uuid not null,
  amount_cents integer not null check (amount_cents > 0),
  -- What the payer's bank statement shows.
  remittance text not null,
  collect_on date not null,
  state text not null check (state in ('ANNOUNCED', 'FILED', 'BOOKED', 'CANCELLED')),
  -- No foreign key: the file's row is written last, once its content is known.
  file_id uuid check ((file_id is null) = (state in ('ANNOUNCED', 'CANCELLED'))),
  primary key (customer_id, id),
  foreign key (customer_id, id) references account_entries,
  foreign key (customer_id, mandate_id) references mandates
);
create index on debits (state, collect_on) where state in ('ANNOUNCED', 'FILED');
create index on debits (file_id) where file_id is not null;
call allow_customer('select, insert, update (state)', 'debits');
call allow_clerk('select', 'debits');
call allow('insurance_jobs', 'select, update (state, file_id, collect_on)', 'debits', 'true');
