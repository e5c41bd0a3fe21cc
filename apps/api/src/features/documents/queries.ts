import type { DocumentType } from '@insurance/domain/document-rules';
import { sql, type QueryCreator } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { paged, type Keyset } from '../../db/keyset.ts';
import { defineRead, type Slots } from '../../db/reads.ts';
import type { Tables } from '../../db/tables.ts';
import { attachmentColumns } from '../files/index.ts';

type OfCustomer<More = object> = Slots<{ customerId: string } & More>;
type Listed<More = object> = OfCustomer<{ type: DocumentType | null } & Keyset & More>;

const documents = (db: QueryCreator<Tables>, { customerId }: OfCustomer) =>
  db
    .selectFrom('documents')
    .select(['id', 'contract_id as contractId', 'type', 'title', 'created_at as createdAt'])
    .select(['read_at as readAt', 'published_by as publishedBy'])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('files')
          .select(attachmentColumns)
          .whereRef('files.customer_id', '=', 'documents.customer_id')
          .whereRef('files.id', '=', 'documents.file_id'),
      )
        .$notNull()
        .as('file'),
    )
    .where('customer_id', '=', customerId);

const ofType = (db: QueryCreator<Tables>, slots: Listed) =>
  documents(db, slots).where(sql<boolean>`coalesce(type = ${slots.type}, true)`);

const newestFirst = { by: 'documents.created_at' } as const;

export const documentsOfCustomer = defineRead((db, slots: Listed) =>
  paged(ofType(db, slots), newestFirst, slots),
);

export const documentsOfContract = defineRead((db, slots: Listed<{ contractId: string }>) =>
  paged(ofType(db, slots).where('contract_id', '=', slots.contractId), newestFirst, slots),
);

export const documentById = defineRead((db, slots: OfCustomer<{ id: string }>) =>
  documents(db, slots).where('id', '=', slots.id),
);

export const unreadDocuments = defineRead((db, { customerId }: OfCustomer) =>
  db
    .selectFrom('documents')
    .select(sql<number>`count(*)`.as('count'))
    .where('customer_id', '=', customerId)
    .where('read_at', 'is', null),
);
