import {
  stateAfter,
  workKinds,
  type WorkAction,
  type WorkKind,
} from '@insurance/domain/work-items';
import { sql } from 'kysely';
import type { Clerk } from '../../db/actors.ts';
import type { Transaction } from '../../db/database.ts';
import { refusal } from '../../refusal.ts';

/** Puts work into its agency's queue. One that is already there keeps its place. */
export async function raiseWorkItem(
  { db, now }: Transaction,
  { customerId, kind, subjectId }: { customerId: string; kind: WorkKind; subjectId: string },
) {
  await db
    .insertInto('work_items')
    .values({
      customer_id: customerId,
      agency_id: db.selectFrom('customers').select('agency_id').where('id', '=', customerId),
      kind,
      subject_id: subjectId,
      state: 'NEEDS_ACTION',
      since: now,
    })
    .onConflict((conflict) =>
      conflict.columns(['customer_id', 'kind', 'subject_id']).doUpdateSet({
        state: 'NEEDS_ACTION',
        since: sql`case work_items.state
          when 'NEEDS_ACTION' then work_items.since else excluded.since end`,
        version: sql`work_items.version + 1`,
      }),
    )
    .execute();
}

/**
 * Finds an item, of `kind` if that is given, and locks it until the transaction ends. Lock it before
 * its subject, as the customer does.
 */
export async function lockWorkItem(
  { db }: Transaction,
  { agencyId }: Clerk,
  id: string,
  kind?: WorkKind,
) {
  const item = await db
    .selectFrom('work_items')
    .select([
      'id',
      'customer_id as customerId',
      'kind',
      'subject_id as subjectId',
      'state',
      'version',
    ])
    .where('agency_id', '=', agencyId)
    .where('id', '=', id)
    .where('kind', 'in', kind ? [kind] : workKinds)
    .forUpdate()
    .executeTakeFirst();
  if (!item) throw refusal('NOT_FOUND', 'workItemId');
  return item;
}

/** Refuses if the item has changed since the clerk saw it, as when the customer wrote again. */
export async function advanceWorkItem(
  { db, now }: Transaction,
  item: Awaited<ReturnType<typeof lockWorkItem>>,
  { action, seenVersion }: { action: WorkAction; seenVersion: number },
) {
  if (item.version !== seenVersion) throw refusal('CHANGED_MEANWHILE');
  const state = stateAfter(item.state, action);
  if (!state) throw refusal('NOT_ALLOWED');
  await db
    .updateTable('work_items')
    .set({ state, since: now, version: item.version + 1 })
    .where('id', '=', item.id)
    .execute();
}
