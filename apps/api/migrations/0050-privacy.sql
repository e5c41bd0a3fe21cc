-- Stays after the erasure, as proof of it and so that kept records go when their time is up.
create table deletion_requests (
  customer_id uuid not null references customers,
  id uuid not null default gen_random_uuid(),
  requested_at timestamptz(3) not null,
  erased_at timestamptz(3),
  primary key (customer_id, id)
);
create unique index on deletion_requests (customer_id) where erased_at is null;
call allow_customer('select, insert (customer_id, requested_at)', 'deletion_requests');
call allow_clerk('select', 'deletion_requests');
call allow('insurance_jobs', 'select', 'deletion_requests', 'true');
