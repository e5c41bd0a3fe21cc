import type { QueryCreator } from 'kysely';
import { paged, type Keyset } from '../../db/keyset.ts';
import { defineRead, type Slots } from '../../db/reads.ts';
import type { Tables } from '../../db/tables.ts';

const documents = (db: QueryCreator<Tables>, { customerId }: Slots<{ customerId: string }>) =>
  db
    .selectFrom('documents')
    .select(['id', 'customer_id as customerId', 'contract_id as contractId', 'file_id as fileId'])
    .select(['type', 'title', 'created_at as createdAt'])
    .where('customer_id', '=', customerId);

const newestFirst = { by: 'documents.created_at' } as const;

export const documentsOfCustomer = defineRead((db, slots: Slots<{ customerId: string } & Keyset>) =>
  paged(documents(db, slots), newestFirst, slots),
);

export const documentsOfContract = defineRead(
  (db, slots: Slots<{ customerId: string; contractId: string } & Keyset>) =>
    paged(documents(db, slots).where('contract_id', '=', slots.contractId), newestFirst, slots),
);

export const documentById = defineRead((db, slots: Slots<{ customerId: string; id: string }>) =>
  documents(db, slots).where('id', '=', slots.id),
);
