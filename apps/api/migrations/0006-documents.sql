create table files (
  customer_id uuid not null references customers,
  id uuid not null,
  key text not null unique,
  name text not null,
  mime text not null,
  size_bytes integer not null,
  primary key (customer_id, id)
);
call allow_customer('select', 'files');

create table documents (
  customer_id uuid not null,
  id uuid not null default gen_random_uuid(),
  contract_id uuid,
  file_id uuid not null,
  type text not null check (type in ('POLICY', 'INVOICE', 'LETTER', 'UPLOAD')),
  title text not null,
  created_at timestamptz(3) not null,
  primary key (customer_id, id),
  foreign key (customer_id, contract_id) references contracts,
  foreign key (customer_id, file_id) references files
);
create index on documents (customer_id, created_at, id);
call allow_customer('select', 'documents');
create index on documents (customer_id, contract_id, created_at, id);
