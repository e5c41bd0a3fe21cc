-- The central print queue.
create table letters (
  customer_id uuid not null references customers,
  id uuid not null unique,
  purpose text not null check (purpose in ('ACTIVATION', 'RESET', 'NOTICE')),
  -- A letter goes with its code, once that is spent or voided.
  code_id uuid,
  created_at timestamptz(3) not null,
  -- The text, encrypted. It is the only copy of the code, and is dropped once it is on paper.
  content text,
  downloaded_at timestamptz,
  printed_at timestamptz,
  check ((content is null) = (printed_at is not null)),
  primary key (customer_id, id),
  foreign key (customer_id, code_id) references codes on delete cascade
);
create index on letters (created_at, id) where printed_at is null;
call allow('insurance_jobs', 'select, insert, update', 'letters', 'true');
call allow('insurance_administrator', 'select, update (content, downloaded_at, printed_at)',
  'letters', 'true');
call allow_clerk('select (customer_id, id, printed_at)', 'letters');
