alter table staff
  add role text not null default 'CLERK'
    check (role in ('CLERK', 'ASSISTANCE_DESK', 'LEGAL_DESK', 'ADMINISTRATOR')),
  alter agency_id drop not null,
  add check ((role = 'CLERK') = (agency_id is not null)),
  add disabled boolean not null default false,
  -- An administrator has seen it, so it has to be replaced at the next sign-in.
  add password_is_temporary boolean not null default false,
  -- Encrypted. It counts as enrolled once a code has been accepted, which sets the step.
  add totp_secret text,
  add totp_last_step integer,
  -- True only for the demo's made-up people, who need no second factor there.
  add invented boolean not null default false;
create index on staff (agency_id);
grant update (password_hash, password_is_temporary, totp_secret, totp_last_step)
  on staff to insurance_access;

create function current_staff() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.staff_id', true), '')::uuid;

-- An administrator can replace a password or a second factor, and read neither.
call allow('insurance_administrator',
  'select (id, agency_id, email, name, role, disabled, totp_last_step), insert, update',
  'staff', 'true');
call allow('insurance_administrator', 'select (staff_id), delete', 'staff_sign_ins', 'true');
call allow('insurance_administrator', 'select, insert, update', 'agencies', 'true');
-- The audit log and the print queue name a customer by number.
call allow('insurance_administrator', 'select (id, number)', 'customers', 'true');

-- An item belongs to the customer's agency or to a desk, never to both.
alter table work_items
  add desk text check (desk in ('ASSISTANCE_DESK', 'LEGAL_DESK')),
  alter agency_id drop not null,
  add check ((desk is null) <> (agency_id is null)),
  add foreign key (customer_id) references customers,
  add urgent boolean not null default false,
  add queue text not null generated always as (coalesce(desk, agency_id::text)) stored,
  -- Urgent work sorts as if it had waited forty years longer, so one index and cursor serve both.
  add rank timestamptz(3) not null generated always as (
    case when urgent and state = 'NEEDS_ACTION'
      then (since at time zone 'UTC' - interval '40 years') at time zone 'UTC' else since end
  ) stored;
drop index work_items_agency_id_state_since_id_idx;
create index on work_items (queue, state, rank, id);
-- On the indexed column, so that counting a queue need not visit its rows.
alter policy insurance_clerk on work_items using (queue = (select current_agency()::text));

-- Like allow_clerk: the sub-select sees only the customers for whom the desk has an item.
create procedure allow_desk(desk text, privileges text, target regclass) language plpgsql as $$
begin
  call allow('insurance_' || lower(desk), privileges, target,
    format('(select true from customers where customers.id = %s.customer_id)', target));
end $$;

do $$
declare
  desk text;
  who name;
begin
  foreach desk in array array['ASSISTANCE_DESK', 'LEGAL_DESK'] loop
    who := 'insurance_' || lower(desk);
    call allow(who, 'select, update (state, since, version)', 'work_items',
      format('queue = %L', desk));
    call allow(who, 'select', 'customers',
      'exists (select from work_items where work_items.customer_id = customers.id)');
    call allow_desk(desk, 'select', 'contracts');
    call allow_desk(desk, 'select (customer_id, activated_at)', 'accounts');
    call allow_desk(desk, 'select, insert', 'client_writes');
  end loop;
end $$;
