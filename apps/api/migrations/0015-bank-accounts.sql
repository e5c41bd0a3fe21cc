-- Where payouts go. Debits use a mandate, which has its own account.
create table bank_accounts (
  customer_id uuid primary key references customers,
  holder text not null,
  iban text not null,
  updated_at timestamptz not null
);
call allow_customer('select', 'bank_accounts');
call allow_clerk('select, insert, update (holder, iban, updated_at)', 'bank_accounts');
