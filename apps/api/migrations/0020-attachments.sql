create table attachments (
  customer_id uuid not null,
  -- The kind says which table's row the owner is: a message for MESSAGE.
  owner_kind text not null,
  owner_id uuid not null,
  position integer not null,
  file_id uuid not null,
  primary key (customer_id, owner_id, owner_kind, position),
  foreign key (customer_id, file_id) references files
);
create index on attachments (customer_id, file_id);
call allow_customer('select, insert', 'attachments');
call allow_clerk('select', 'attachments');

-- The receipt for sent documents. It names the contract by its number, so that it never changes.
alter table messages
  add document_category text check (document_category in ('PROOF', 'CERTIFICATE', 'OTHER')),
  add contract_number text;
