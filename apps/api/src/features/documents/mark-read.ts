import type { Transaction } from '../../db/database.ts';
import { refusal } from '../../refusal.ts';

/** The time of the first reading stays. */
export async function markDocumentRead({ db, now }: Transaction, customerId: string, id: string) {
  const marked = await db
    .updateTable('documents')
    .set((eb) => ({ read_at: eb.fn.coalesce('read_at', eb.val(now)) }))
    .where('customer_id', '=', customerId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (!marked) throw refusal('NOT_FOUND', 'id');
}
