import type { WorkState } from '@insurance/domain/work-items';
import type { QueryCreator } from 'kysely';
import type { Staff } from '../../db/actors.ts';
import { paged, type Keyset } from '../../db/keyset.ts';
import { defineRead, type RowOf, type Slots } from '../../db/reads.ts';
import type { Tables } from '../../db/tables.ts';

/** The value of `work_items.queue` on the items that are this person's to work on. */
export const queueOf = ({ agencyId, staffRole }: Staff) => agencyId ?? staffRole;

const workItems = (db: QueryCreator<Tables>) =>
  db
    .selectFrom('work_items')
    .select(['id', 'customer_id as customerId', 'kind', 'subject_id as subjectId'])
    .select(['state', 'since', 'version', 'urgent']);

/** For the answer to a write that has locked the item. A desk's `agencyId` is null. */
export const workItemById = defineRead(
  (db, { agencyId, id }: Slots<{ agencyId: string | null; id: string }>) =>
    workItems(db).where('agency_id', 'is not distinct from', agencyId).where('id', '=', id),
);

export type WorkItemRow = RowOf<typeof workItemById>;

export const workItemInQueue = defineRead(
  (db, { queue, id }: Slots<{ queue: string; id: string }>) =>
    workItems(db).where('queue', '=', queue).where('id', '=', id),
);

export const workItemsOfCustomer = defineRead(
  (db, slots: Slots<{ queue: string; customerId: string } & Keyset>) =>
    paged(
      workItems(db).where('queue', '=', slots.queue).where('customer_id', '=', slots.customerId),
      { by: 'work_items.since' },
      slots,
    ),
);

const listOf = (state: WorkState, direction: 'asc' | 'desc') =>
  defineRead((db, slots: Slots<{ queue: string } & Keyset>) =>
    paged(
      workItems(db).where('queue', '=', slots.queue).where('state', '=', state),
      { by: 'work_items.rank', direction },
      slots,
    ),
  );

/** Open work has what is urgent and then the longest wait first, finished work the latest. */
export const queues = {
  NEEDS_ACTION: listOf('NEEDS_ACTION', 'asc'),
  WAITING: listOf('WAITING', 'asc'),
  DONE: listOf('DONE', 'desc'),
};

export const countInState = defineRead(
  (db, { queue, state }: Slots<{ queue: string; state: WorkState }>) =>
    db
      .selectFrom('work_items')
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where('queue', '=', queue)
      .where('state', '=', state),
);
