import { sql, type QueryCreator } from 'kysely';
import { defineRead, type Slots } from '../../db/reads.ts';
import type { Tables } from '../../db/tables.ts';

export const maxFound = 20;

type Customers = (
  db: QueryCreator<Tables>,
  queue: Slots<{ queue: string }>,
) => ReturnType<typeof ofAgency>;

const ofAgency = (db: QueryCreator<Tables>, { queue }: Slots<{ queue: string }>) =>
  db.selectFrom('customers').select('id as customerId').where('agency_id', '=', queue);

const ofDesk: Customers = (db, { queue }) =>
  db
    .selectFrom('customers')
    .select('id as customerId')
    .where(
      'id',
      'in',
      db.selectFrom('work_items').select('customer_id').where('queue', '=', queue),
    );

const readsOver = (customers: Customers) => ({
  byId: defineRead((db, slots: Slots<{ queue: string; id: string }>) =>
    customers(db, slots).where('id', '=', slots.id),
  ),
  /** By number, or by words that all occur in the name. */
  search: defineRead((db, slots: Slots<{ queue: string; number: string; words: string[] }>) =>
    customers(db, slots)
      .where(
        sql<boolean>`(number = ${slots.number} or not exists (
          select from unnest(${slots.words}::text[]) word where strpos(lower(name), lower(word)) = 0
        ))`,
      )
      .orderBy('last_name')
      .orderBy('number')
      .limit(sql.lit(maxFound)),
  ),
});

/** A clerk finds the agency's customers, a desk those for whom it has an item. */
export const customerReads = { agency: readsOver(ofAgency), desk: readsOver(ofDesk) };
