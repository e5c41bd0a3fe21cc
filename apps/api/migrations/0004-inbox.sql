-- The ids of writes that were carried out, so that a repeated one is recognised.
create table client_writes (
  customer_id uuid not null references customers,
  id uuid not null,
  fingerprint text not null,
  primary key (customer_id, id)
);
call allow_customer('select, insert', 'client_writes');
call allow_clerk('select, insert', 'client_writes');

create table threads (
  customer_id uuid not null references customers,
  id uuid not null default gen_random_uuid(),
  subject text not null,
  updated_at timestamptz(3) not null,
  unread integer not null default 0 check (unread >= 0),
  primary key (customer_id, id)
);
create index on threads (customer_id, updated_at, id);
call allow_customer('select, insert, update (updated_at, unread)', 'threads');
call allow_clerk('select, update (updated_at, unread)', 'threads');

create table messages (
  customer_id uuid not null,
  id uuid not null,
  thread_id uuid not null,
  sender text not null check (sender in ('CUSTOMER', 'AGENCY')),
  -- The clerk's name as it was signed.
  author_name text,
  body text not null,
  sent_at timestamptz(3) not null,
  primary key (customer_id, id),
  foreign key (customer_id, thread_id) references threads
);
create index on messages (customer_id, thread_id, sent_at, id);
call allow_customer('select, insert', 'messages');
call allow_clerk('select, insert', 'messages');

create table work_items (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null,
  -- Follows the customer, so that one index serves an agency's queue.
  agency_id uuid not null,
  -- The kind says which table's row the subject is: a thread for MESSAGE.
  kind text not null,
  subject_id uuid not null,
  -- Text, because under row-level security an index cannot be searched by an enum.
  state text not null check (state in ('NEEDS_ACTION', 'WAITING', 'DONE')),
  since timestamptz(3) not null,
  -- Rises with each change, so that a clerk never acts on something unseen.
  version integer not null default 1,
  unique (customer_id, kind, subject_id),
  foreign key (agency_id, customer_id) references customers (agency_id, id) on update cascade
);
create index on work_items (agency_id, state, since, id);
call allow_customer('select, insert, update (state, since, version)', 'work_items');
call allow('insurance_clerk', 'select, update (state, since, version)', 'work_items',
  'agency_id = (select current_agency())');
