import type { WorkState } from '@insurance/domain/work-items';
import type { QueryCreator } from 'kysely';
import { paged, type Keyset } from '../../db/keyset.ts';
import { defineRead, type RowOf, type Slots } from '../../db/reads.ts';
import type { Tables } from '../../db/tables.ts';

const workItems = (db: QueryCreator<Tables>, { agencyId }: Slots<{ agencyId: string }>) =>
  db
    .selectFrom('work_items')
    .select(['id', 'customer_id as customerId', 'kind', 'subject_id as subjectId'])
    .select(['state', 'since', 'version'])
    .where('agency_id', '=', agencyId);

export const workItemById = defineRead((db, slots: Slots<{ agencyId: string; id: string }>) =>
  workItems(db, slots).where('id', '=', slots.id),
);

export type WorkItemRow = RowOf<typeof workItemById>;

const queueOf = (state: WorkState, direction: 'asc' | 'desc') =>
  defineRead((db, slots: Slots<{ agencyId: string } & Keyset>) =>
    paged(
      workItems(db, slots).where('state', '=', state),
      { by: 'work_items.since', direction },
      slots,
    ),
  );

/** Open work has the longest wait first, finished work the latest. */
export const queues = {
  NEEDS_ACTION: queueOf('NEEDS_ACTION', 'asc'),
  WAITING: queueOf('WAITING', 'asc'),
  DONE: queueOf('DONE', 'desc'),
};

export const countInState = defineRead(
  (db, { agencyId, state }: Slots<{ agencyId: string; state: WorkState }>) =>
    db
      .selectFrom('work_items')
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where('agency_id', '=', agencyId)
      .where('state', '=', state),
);
