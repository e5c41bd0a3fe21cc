import { codeRules, type CodePurpose } from '@insurance/domain/access-rules';
import { sql } from 'kysely';
import type { Limit } from '../../db/limits.ts';
import { refusal } from '../../refusal.ts';
import type { Services } from '../../services.ts';
import { hashCode } from './codes.ts';

/**
 * Counts wrong entries for a customer number, known or not, so that the answers are the same for
 * both. What really voids a code is its own `tries`.
 */
export const wrongCodeEntries: Limit = {
  name: 'code-entries',
  count: codeRules.tries,
  seconds: codeRules.validSeconds.POST,
};

type Holder = { number: string } | { id: string };

/** Commits the try before it is judged, so that a refusal cannot roll the count back. */
async function tryCode(services: Services, holder: Holder, purposes: CodePurpose[], typed: string) {
  const { database, keys, clock } = services;
  const codes = await database.transaction({ role: 'access' }, async ({ db }) => {
    // Waiting for the disk would tell a stranger that there was a code to count against.
    await sql`select set_config('synchronous_commit', 'off', true)`.execute(db);
    const customer = db.selectFrom('customers').select('id');
    return db
      .updateTable('codes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where(
        'customer_id',
        '=',
        customer.where((eb) => eb.and(holder)),
      )
      .where('purpose', 'in', purposes)
      .returning(['customer_id', 'id', 'purpose', 'code_hash', 'tries', 'expires_at'])
      .returning(['typed_email', 'typed_phone'])
      .execute();
  });

  const match = codes.find((code) => code.code_hash === hashCode(keys, code.customer_id, typed));
  if (match && match.tries > codeRules.tries) throw refusal('CODE_VOID', 'code');
  if (match && match.expires_at <= clock()) throw refusal('CODE_EXPIRED', 'code');
  return { match, triesLeft: codes.some(({ tries }) => tries < codeRules.tries) };
}

/** A code that sets a password, from someone who is not signed in. */
export async function checkPasswordCode(
  services: Services,
  purpose: 'ACTIVATION' | 'RESET',
  { customerNumber, code }: { customerNumber: string; code: string },
) {
  const { left } = await services.limits.take(wrongCodeEntries, customerNumber);
  const holder = { number: customerNumber };
  const { match } = await tryCode(services, holder, ['ACTIVATION', 'RESET'], code);
  if (!match) throw refusal(left > 0 ? 'CODE_WRONG' : 'CODE_VOID', 'code');
  if (match.purpose === purpose) return match;

  // The right code in the wrong place was no guess.
  await services.database.transaction({ role: 'access' }, ({ db }) =>
    db
      .updateTable('codes')
      .set((eb) => ({ tries: eb('tries', '-', 1) }))
      .where('customer_id', '=', match.customer_id)
      .where('id', '=', match.id)
      .execute(),
  );
  throw refusal('CODE_OTHER_PURPOSE', 'code');
}

/** A code that confirms a phone number or an e-mail address. Gives the one that it went to. */
export async function checkContactCode(
  services: Services,
  customerId: string,
  purpose: 'PHONE' | 'EMAIL',
  code: string,
) {
  const { match, triesLeft } = await tryCode(services, { id: customerId }, [purpose], code);
  if (!match) throw refusal(triesLeft ? 'CODE_WRONG' : 'CODE_VOID', 'code');
  return purpose === 'PHONE' ? match.typed_phone : match.typed_email;
}
