create table agencies (
  id uuid primary key default gen_random_uuid(),
  number text not null unique,
  name text not null,
  phone text,
  email text,
  street text,
  postcode text,
  city text,
  hours jsonb not null default '[]'
);

create table customers (
  id uuid primary key default gen_random_uuid(),
  number text not null unique,
  agency_id uuid not null references agencies,
  title text,
  first_name text,
  last_name text not null,
  name text not null generated always as (
    coalesce(title || ' ', '') || coalesce(first_name || ' ', '') || last_name
  ) stored,
  birth_date date,
  street text,
  postcode text,
  city text,
  country text not null,
  email text,
  phone text,
  -- True only for the demo's made-up people, who can be signed in to with one tap.
  invented boolean not null default false,
  unique (agency_id, id)
);

create type contract_kind as enum (
  'MOTOR', 'HOME', 'HEALTH', 'LEGAL', 'LIABILITY', 'LIFE', 'SHORT_TERM', 'ACCIDENT', 'OTHER'
);
create type contract_status as enum ('ACTIVE', 'PENDING', 'ENDED');
create type payment_interval as enum (
  'MONTHLY', 'QUARTERLY', 'HALF_YEARLY', 'YEARLY', 'SINGLE', 'PREMIUM_FREE', 'OTHER'
);

create table contracts (
  customer_id uuid not null references customers,
  id uuid not null default gen_random_uuid(),
  number text not null unique,
  product text,
  kind contract_kind not null,
  status contract_status not null,
  start_date date not null,
  end_date date,
  annual_premium_cents integer not null check (annual_premium_cents >= 0),
  premium_includes_tax boolean not null,
  payment_interval payment_interval not null,
  insured_object text,
  coverage jsonb not null default '[]',
  primary key (customer_id, id)
);

call allow('insurance_customer', 'select', 'agencies', 'true');
call allow('insurance_clerk', 'select', 'agencies', 'id = (select current_agency())');
call allow('insurance_import', 'select, insert, update', 'agencies', 'true');

call allow('insurance_customer', 'select', 'customers', 'id = (select current_customer())');
call allow('insurance_clerk', 'select', 'customers', 'agency_id = (select current_agency())');
call allow('insurance_access', 'select', 'customers', 'true');
call allow('insurance_jobs', 'select', 'customers', 'true');
call allow('insurance_import', 'select, insert, update', 'customers', 'true');

call allow_customer('select', 'contracts');
call allow_clerk('select', 'contracts');
call allow('insurance_import', 'select, insert, update', 'contracts', 'true');
