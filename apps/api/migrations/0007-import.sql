-- An import collects its rows in temporary tables, which a hardened database grants to nobody.
do $$
begin
  execute format('grant temporary on database %I to insurance_import', current_database());
end $$;

-- When a contract passes to another customer, the former holder's documents let go of it.
call allow('insurance_import', 'select (customer_id, contract_id), update (contract_id)',
  'documents', 'true');
