import type { Generated } from 'kysely';

export interface ServiceCardTables {
  service_cards: {
    customer_id: string;
    id: Generated<string>;
    contract_id: string;
    insured_name: string;
    number: Generated<string>;
    link_key: Generated<string>;
  };
}
