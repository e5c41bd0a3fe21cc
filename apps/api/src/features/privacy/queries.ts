import { sql } from 'kysely';
import { paged, type Keyset } from '../../db/keyset.ts';
import { defineRead, type Slots } from '../../db/reads.ts';

type OfCustomer<More = object> = Slots<{ customerId: string } & More>;

export const deletionRequests = defineRead((db, { customerId }: OfCustomer) =>
  db
    .selectFrom('deletion_requests')
    .select([
      'id',
      'customer_id as customerId',
      'requested_at as requestedAt',
      'erased_at as erasedAt',
    ])
    .where('customer_id', '=', customerId),
);

export const conversationsToJudge = defineRead((db, { customerId }: OfCustomer) =>
  db
    .selectFrom('threads')
    .select(['id', 'subject', 'updated_at as updatedAt'])
    .select(
      sql<boolean>`exists (select from messages where customer_id = threads.customer_id
        and thread_id = threads.id and document_category is not null)`.as('hasReceipt'),
    )
    .where('customer_id', '=', customerId)
    .orderBy('updated_at', 'desc')
    // Those beyond the limit are kept like business letters, and go when their time is up.
    .limit(500),
);

export const fileOpenings = defineRead((db, slots: OfCustomer<Keyset>) =>
  paged(
    db
      .selectFrom('audit_log')
      .select(['id', 'at'])
      .where('customer_id', '=', slots.customerId)
      .where('action', '=', 'FILE_OPENED'),
    { by: 'audit_log.at' },
    slots,
  ),
);
