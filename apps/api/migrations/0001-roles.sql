-- Each kind of caller has its own role and its own policies. One policy that joined them with OR
-- would turn indexed look-ups into full scans.
do $$
declare
  name text;
begin
  foreach name in array array[
    'insurance_customer', 'insurance_clerk', 'insurance_access', 'insurance_jobs', 'insurance_import',
    'insurance_administrator', 'insurance_assistance_desk', 'insurance_legal_desk'
  ] loop
    -- Roles belong to the whole server, so another database may be creating them right now.
    begin
      if to_regrole(name) is null then
        execute format('create role %I nologin', name);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    -- From PostgreSQL 16, a role's creator is its member but may not yet switch to it.
    if not pg_has_role(name, case
      when current_setting('server_version_num')::int >= 160000 then 'set' else 'member' end)
    then
      execute format('grant %I to current_user', name);
    end if;
    execute format('grant usage on schema public to %I', name);
  end loop;
  -- The owner of another installation on this server holds the same roles, and must not get in.
  execute format('revoke connect on database %I from public', current_database());
end $$;

alter table migrations enable row level security;
alter table migrations_lock enable row level security;

-- Policies call these in a sub-select, so that they run once a statement and not once a row.
create function current_customer() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.customer_id', true), '')::uuid;
create function current_agency() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.agency_id', true), '')::uuid;

-- Gives a role some privileges on a table, limited to the rows that meet a condition.
create procedure allow(who name, privileges text, target regclass, condition text)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security', target);
  execute format('grant %s on %s to %I', privileges, target, who);
  execute format('create policy %I on %s to %I using (%s)', who, target, who, condition);
end $$;

create procedure allow_customer(privileges text, target regclass) language plpgsql as $$
begin
  call allow('insurance_customer', privileges, target, 'customer_id = (select current_customer())');
end $$;

-- The sub-select sees only what the clerk's policy on `customers` lets through.
create procedure allow_clerk(privileges text, target regclass) language plpgsql as $$
begin
  call allow('insurance_clerk', privileges, target,
    format('(select true from customers where customers.id = %s.customer_id)', target));
end $$;

create table installation (
  singleton boolean primary key default true check (singleton),
  kind text not null check (kind in ('demo', 'live')),
  seeded boolean not null default false,
  holds_imported_rows boolean not null default false
);
call allow('insurance_import', 'select, update (holds_imported_rows)', 'installation', 'true');

-- The columns are those that rate-limiter-flexible expects. Keys are hashed.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
alter table rate_limits enable row level security;
