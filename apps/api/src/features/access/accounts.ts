import type { Transaction } from '../../db/database.ts';

/** For a portal user, whose password stays in the portal. An existing account is left as it is. */
export async function openAccountWithoutPassword({ db, now }: Transaction, customerId: string) {
  await db
    .insertInto('accounts')
    .values({ customer_id: customerId, activated_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Makes a confirmed address the login, or with null takes the login away. An address that a
 * household shares stays the login of whoever had it first.
 */
export async function setLoginEmail({ db }: Transaction, customerId: string, email: string | null) {
  const taken = await db
    .selectFrom('accounts')
    .select('customer_id')
    .where('login_email', '=', email)
    .where('customer_id', '<>', customerId)
    .executeTakeFirst();
  await db
    .updateTable('accounts')
    .set({ login_email: taken ? null : email })
    .where('customer_id', '=', customerId)
    .execute();
  return !taken;
}

/** A code that went to a former phone or address must not open the account. */
export async function voidPasswordCodes({ db }: Transaction, customerId: string) {
  await db
    .deleteFrom('codes')
    .where('customer_id', '=', customerId)
    .where('purpose', 'in', ['ACTIVATION', 'RESET'])
    .execute();
}
