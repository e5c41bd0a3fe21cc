create table files (
  customer_id uuid not null references customers,
  id uuid not null,
  key text not null unique,
  name text not null,
  mime text not null,
  size_bytes integer not null,
  source text not null default 'INSURER' check (source in ('CUSTOMER', 'INSURER')),
  -- Of the bytes as they were sent, so that a repeated upload is recognised.
  upload_hash text,
  -- Set from an upload until something uses it.
  unattached_since timestamptz(3),
  primary key (customer_id, id)
);
create index on files (unattached_since) where unattached_since is not null;
call allow_customer('select, insert, update (unattached_since)', 'files');
call allow_clerk('select, update (unattached_since, name), delete', 'files');
call allow('insurance_jobs', 'select, delete', 'files', 'true');

create table documents (
  customer_id uuid not null,
  id uuid not null default gen_random_uuid(),
  contract_id uuid,
  file_id uuid not null,
  type text not null check (type in ('POLICY', 'INVOICE', 'LETTER', 'UPLOAD')),
  title text not null,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  -- The clerk's name, where a clerk published it. Only those can be retracted.
  published_by text,
  primary key (customer_id, id),
  foreign key (customer_id, contract_id) references contracts,
  foreign key (customer_id, file_id) references files
);
create index on documents (customer_id, created_at, id);
create index on documents (customer_id, contract_id, created_at, id);
create index on documents (customer_id) where read_at is null;
call allow_customer('select, insert, update (read_at)', 'documents');
call allow_clerk('select, insert, delete', 'documents');
