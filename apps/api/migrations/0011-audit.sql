-- Ids only, and no foreign keys: a row outlives the erasure of what it names.
create table audit_log (
  id uuid primary key default gen_random_uuid(),
  at timestamptz(3) not null,
  action text not null,
  -- Null where the customer, a job or the operator acted.
  staff_id uuid,
  customer_id uuid,
  subject_id uuid
);
create index on audit_log (at, id);
create index on audit_log (customer_id, at, id);
create index on audit_log (staff_id, at, id);
-- A file that stays open is fetched again and again. That is one row a quarter of an hour.
create unique index on audit_log
  (customer_id, staff_id, date_bin('15 minutes', at, '2000-01-01Z')) where action = 'FILE_OPENED';

-- Privileges do not bind the tables' owner; a trigger does.
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise insufficient_privilege using message = format('%s is append-only', tg_table_name);
end $$;
create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_change();
alter table audit_log enable always trigger append_only;

call allow_customer('select, insert (at, action, customer_id, subject_id)', 'audit_log');
call allow('insurance_access', 'insert', 'audit_log', 'true');
call allow('insurance_jobs', 'insert', 'audit_log', 'true');
call allow('insurance_administrator', 'select, insert', 'audit_log', 'true');
create policy in_own_name on audit_log as restrictive for insert to insurance_administrator
  with check (staff_id = (select current_staff()));

do $$
declare
  who name;
begin
  foreach who in array array['insurance_clerk', 'insurance_assistance_desk', 'insurance_legal_desk']
  loop
    call allow(who, 'insert', 'audit_log', 'staff_id = (select current_staff())
      and (select true from customers where customers.id = audit_log.customer_id)');
  end loop;
end $$;
