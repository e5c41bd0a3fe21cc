import type { Transaction } from '../../db/database.ts';

/** For a portal user, whose password stays in the portal. An existing account is left as it is. */
export async function openAccountWithoutPassword({ db, now }: Transaction, customerId: string) {
  await db
    .insertInto('accounts')
    .values({ customer_id: customerId, activated_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
