-- A customer has an account from activation on.
create table accounts (
  customer_id uuid primary key references customers,
  -- Null for a portal user who has not set a password here.
  password_hash text,
  activated_at timestamptz not null,
  -- Only a confirmed address is a login.
  login_email text unique,
  -- As typed at registration. Nothing is sent there until the signed-in customer confirms it.
  unconfirmed_email text,
  unconfirmed_phone text
);
call allow('insurance_access', 'select, insert, update', 'accounts', 'true');
call allow_customer(
  'select (customer_id, login_email, unconfirmed_email, unconfirmed_phone),
  update (unconfirmed_email, unconfirmed_phone)', 'accounts');
call allow_clerk('select (customer_id, activated_at)', 'accounts');

create table codes (
  customer_id uuid not null references customers,
  id uuid not null default gen_random_uuid(),
  purpose text not null check (purpose in ('ACTIVATION', 'RESET', 'PHONE', 'EMAIL')),
  channel text not null check (channel in ('SMS', 'POST', 'EMAIL')),
  -- Null until the job that sends the code has made it up.
  code_hash text,
  expires_at timestamptz not null,
  tries integer not null default 0,
  -- Where a PHONE or EMAIL code goes. With an activation code they are only kept for later.
  typed_email text,
  typed_phone text,
  primary key (customer_id, id)
);
call allow('insurance_access', 'select, insert, update, delete', 'codes', 'true');
call allow('insurance_jobs', 'select, update (code_hash)', 'codes', 'true');
call allow_customer('select (customer_id, id, purpose, channel), insert, delete', 'codes');
call allow_clerk('select (customer_id, id, purpose, channel, expires_at), insert', 'codes');

-- One row for each signed-in device. Deleting it signs that device out.
create table sign_ins (
  customer_id uuid not null references accounts on delete cascade,
  id uuid not null default gen_random_uuid(),
  own_device boolean not null,
  device_name text,
  generation integer not null default 0,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (customer_id, id)
);
call allow('insurance_access', 'select, insert, update, delete', 'sign_ins', 'true');
call allow('insurance_jobs', 'select', 'sign_ins', 'true');
call allow_customer('select, update (device_name), delete', 'sign_ins');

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
