create sequence service_card_numbers start 4000000001;
grant usage on sequence service_card_numbers to insurance_customer;

create table service_cards (
  -- The cards go with the account, and so do their links.
  customer_id uuid not null references accounts on delete cascade,
  id uuid primary key default gen_random_uuid(),
  contract_id uuid not null,
  insured_name text not null,
  number text not null default nextval('service_card_numbers'),
  -- Signs this card's link, which therefore outlives any change of the installation's keys.
  link_key uuid not null default gen_random_uuid(),
  unique (customer_id, contract_id, insured_name),
  foreign key (customer_id, contract_id) references contracts on delete cascade
);
call allow_customer('select, insert, update (number, link_key)', 'service_cards');
call allow('insurance_access', 'select (id, customer_id, link_key)', 'service_cards', 'true');
call allow('insurance_import', 'select (customer_id, contract_id), delete', 'service_cards', 'true');
