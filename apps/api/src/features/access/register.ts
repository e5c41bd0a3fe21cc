import { registerForm } from '@insurance/domain/access-forms';
import { codeRules, type CodeChannel } from '@insurance/domain/access-rules';
import { isMobileNumber } from '@insurance/domain/phone';
import type { ProblemCode } from '@insurance/domain/problems';
import { compact } from '@insurance/domain/text';
import type { Transaction } from '../../db/database.ts';
import type { Limit } from '../../db/limits.ts';
import { parseInput, refusal } from '../../refusal.ts';
import { secondsAfter, today, type Services } from '../../services.ts';
import { sendActivationCode, wrongCodeEntries } from './codes.ts';

const hour = 3600;
const requestsPerAddress: Limit = { name: 'code-requests', count: 30, seconds: hour };
const lettersPerCustomer: Limit = { name: 'letters', count: 5, seconds: 7 * 24 * hour };

const limitsPerCustomer: Record<CodeChannel, [Limit, ProblemCode][]> = {
  SMS: [
    [{ name: 'sms-pause', count: 1, seconds: codeRules.resendAfterSeconds }, 'RESEND_TOO_SOON'],
    [{ name: 'sms', count: 10, seconds: 24 * hour }, 'TOO_MANY_REQUESTS'],
  ],
  POST: [[lettersPerCustomer, 'TOO_MANY_REQUESTS']],
};

/** Asking for an SMS again and again must not print a letter each time, nor pass their limit. */
async function maySendLetterInstead({ db, now }: Transaction, customerId: string) {
  const letters = await db
    .selectFrom('activation_codes')
    .select(['tries', 'expires_at'])
    .where('customer_id', '=', customerId)
    .where('channel', '=', 'POST')
    .where('expires_at', '>', now)
    .execute();
  const recentIfExpiringAfter = secondsAfter(
    now,
    codeRules.validSeconds.POST - lettersPerCustomer.seconds,
  );
  const recent = letters.filter(({ expires_at }) => expires_at > recentIfExpiringAfter);
  return (
    letters.every(({ tries }) => tries >= codeRules.tries) &&
    recent.length < lettersPerCustomer.count
  );
}

/**
 * Sends a code to the phone or address on file, never to one that was typed. The answer is the
 * same whether or not the details match.
 */
export async function register(services: Services, input: unknown, address: string) {
  const { database, limits, insurer, codeSender } = services;
  const form = parseInput(
    registerForm({ today: today(services), country: insurer.country }),
    input,
  );

  async function count(limit: Limit, subject: string, code: ProblemCode) {
    const { allowed, retryAfterSeconds } = await limits.take(limit, subject);
    if (!allowed) throw refusal(code, undefined, retryAfterSeconds);
  }
  await count(requestsPerAddress, address, 'TOO_MANY_REQUESTS');
  // Counted by all three details: the number alone must not be enough to use up someone's requests.
  const details = [form.customerNumber, form.birthDate, form.postcode].join(' ');
  for (const [limit, code] of limitsPerCustomer[form.channel]) await count(limit, details, code);
  await limits.reset(wrongCodeEntries, form.customerNumber);

  await database.transaction({ role: 'access' }, async (tx) => {
    const customer = await tx.db
      .selectFrom('customers')
      .leftJoin('accounts', 'accounts.customer_id', 'customers.id')
      .select(['id', 'postcode', 'phone'])
      .where('number', '=', form.customerNumber)
      .where('birth_date', '=', form.birthDate)
      .where('accounts.customer_id', 'is', null)
      .executeTakeFirst();
    if (!customer || compact(customer.postcode ?? '') !== form.postcode) return;

    const canText = codeSender.smsAvailable() && isMobileNumber(customer.phone ?? '');
    const channel = canText ? form.channel : 'POST';
    if (channel !== form.channel && !(await maySendLetterInstead(tx, customer.id))) return;

    if (channel === 'SMS') {
      await tx.db
        .deleteFrom('activation_codes')
        .where('customer_id', '=', customer.id)
        .where('channel', '=', 'SMS')
        .execute();
    }
    const { id } = await tx.db
      .insertInto('activation_codes')
      .values({
        customer_id: customer.id,
        channel,
        expires_at: secondsAfter(tx.now, codeRules.validSeconds[channel]),
        typed_email: form.email,
        typed_phone: form.phone,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    tx.enqueue(sendActivationCode, { customerId: customer.id, id });
  });
}
