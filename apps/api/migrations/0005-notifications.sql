-- Tied to the sign-in, so that a device that signed out gets no push.
create table push_devices (
  customer_id uuid not null,
  sign_in_id uuid not null,
  platform text not null check (platform in ('IOS', 'ANDROID', 'WEB')),
  token text not null unique,
  primary key (customer_id, sign_in_id),
  foreign key (customer_id, sign_in_id) references sign_ins on delete cascade
);
call allow('insurance_access', 'select, insert, update, delete', 'push_devices', 'true');
call allow('insurance_jobs', 'select', 'push_devices', 'true');
call allow_customer('select (customer_id, sign_in_id), delete', 'push_devices');

-- Where the local push sender leaves a payload for the device's next sync.
create table stored_pushes (
  customer_id uuid not null,
  sign_in_id uuid not null,
  id uuid not null default gen_random_uuid(),
  payload jsonb not null,
  created_at timestamptz not null,
  primary key (customer_id, sign_in_id, id),
  foreign key (customer_id, sign_in_id) references sign_ins on delete cascade
);
call allow_customer('select, delete', 'stored_pushes');
call allow('insurance_jobs', 'insert', 'stored_pushes', 'true');
