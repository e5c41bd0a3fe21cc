import { activateForm } from '@insurance/domain/access-forms';
import { codeRules } from '@insurance/domain/access-rules';
import { parseInput, refusal } from '../../refusal.ts';
import type { Services } from '../../services.ts';
import { hashCode, wrongCodeEntries } from './codes.ts';
import { asGuessFrom, hashPassword, liftLock } from './passwords.ts';
import { startSignIn, type Client } from './sign-ins.ts';

/** Commits the try before judging it, so that a refusal cannot roll the count back. */
async function checkCode(services: Services, customerNumber: string, typed: string) {
  const { database, limits, keys, clock } = services;
  const { left } = await limits.take(wrongCodeEntries, customerNumber);
  const codes = await database.transaction({ role: 'access' }, ({ db }) =>
    db
      .updateTable('activation_codes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where(
        'customer_id',
        '=',
        db.selectFrom('customers').select('id').where('number', '=', customerNumber),
      )
      .returning(['customer_id', 'code_hash', 'tries', 'expires_at', 'typed_email', 'typed_phone'])
      .execute(),
  );

  const match = codes.find((code) => code.code_hash === hashCode(keys, code.customer_id, typed));
  if (!match) throw refusal(left > 0 ? 'CODE_WRONG' : 'CODE_VOID', 'code');
  if (match.tries > codeRules.tries) throw refusal('CODE_VOID', 'code');
  if (match.expires_at <= clock()) throw refusal('CODE_EXPIRED', 'code');
  return match;
}

export async function activate(services: Services, input: unknown, client: Client) {
  const form = parseInput(activateForm, input);
  const code = await asGuessFrom(services, client.address, () =>
    checkCode(services, form.customerNumber, form.code),
  );
  const passwordHash = await hashPassword(form.password);

  const signIn = await services.database.transaction({ role: 'access' }, async (tx) => {
    const account = await tx.db
      .insertInto('accounts')
      .values({
        customer_id: code.customer_id,
        password_hash: passwordHash,
        activated_at: tx.now,
        unconfirmed_email: code.typed_email,
        unconfirmed_phone: code.typed_phone,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('customer_id')
      .executeTakeFirst();
    if (!account) throw refusal('CODE_VOID', 'code');
    await tx.db
      .deleteFrom('activation_codes')
      .where('customer_id', '=', code.customer_id)
      .execute();
    return startSignIn(tx, code.customer_id, client, form);
  });
  await liftLock(services, `customer ${form.customerNumber}`);
  return signIn;
}
