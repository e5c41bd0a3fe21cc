import type { Transaction } from '../../db/database.ts';
import { refusal } from '../../refusal.ts';

/** For the contract that a document may name. Refuses one that is not this customer's. */
export async function contractNumberOf({ db }: Transaction, customerId: string, id: string | null) {
  if (id === null) return null;
  const contract = await db
    .selectFrom('contracts')
    .select('number')
    .where('customer_id', '=', customerId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!contract) throw refusal('NOT_FOUND', 'contractId');
  return contract.number;
}
