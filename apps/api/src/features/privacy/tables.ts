import type { Generated } from 'kysely';

export interface PrivacyTables {
  deletion_requests: {
    customer_id: string;
    id: Generated<string>;
    requested_at: Date;
    erased_at: Date | null;
  };
}
