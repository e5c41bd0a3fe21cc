-- A customer has an account from activation on.
create table accounts (
  customer_id uuid primary key references customers,
  password_hash text not null,
  activated_at timestamptz not null,
  -- Only a confirmed address is a login.
  login_email text unique,
  -- As typed at registration. Nothing is sent there until the signed-in customer confirms it.
  unconfirmed_email text,
  unconfirmed_phone text
);
call allow('insurance_access', 'select, insert', 'accounts', 'true');
call allow_clerk('select (customer_id, activated_at)', 'accounts');

create table activation_codes (
  customer_id uuid not null references customers,
  id uuid not null default gen_random_uuid(),
  channel text not null check (channel in ('SMS', 'POST')),
  -- Null until the job that sends the code has made it up.
  code_hash text,
  expires_at timestamptz not null,
  tries integer not null default 0,
  typed_email text,
  typed_phone text,
  primary key (customer_id, id)
);
call allow('insurance_access', 'select, insert, update, delete', 'activation_codes', 'true');
call allow('insurance_jobs', 'select, update (code_hash)', 'activation_codes', 'true');

-- One row for each signed-in device. Deleting it signs that device out.
create table sign_ins (
  customer_id uuid not null references accounts on delete cascade,
  id uuid not null default gen_random_uuid(),
  own_device boolean not null,
  generation integer not null default 0,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (customer_id, id)
);
call allow('insurance_access', 'select, insert, update, delete', 'sign_ins', 'true');
call allow('insurance_jobs', 'select', 'sign_ins', 'true');
call allow_customer('select, delete', 'sign_ins');

create table staff (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  email text not null unique,
  name text not null,
  password_hash text not null
);
call allow('insurance_access', 'select', 'staff', 'true');

create table staff_sign_ins (
  token_hash text primary key,
  staff_id uuid not null references staff on delete cascade,
  expires_at timestamptz not null
);
create index on staff_sign_ins (staff_id);
call allow('insurance_access', 'select, insert, delete', 'staff_sign_ins', 'true');
