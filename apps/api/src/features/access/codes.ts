import { randomInt } from 'node:crypto';
import { codeRules } from '@insurance/domain/access-rules';
import type { Job } from '../../db/jobs.ts';
import type { Limit } from '../../db/limits.ts';
import { keyedHash, type Keys } from '../../installation/keys.ts';
import type { Services } from '../../services.ts';

/**
 * Counts wrong entries for a customer number, known or not, so that the answers are the same for
 * both. What really voids a code is its own `tries`.
 */
export const wrongCodeEntries: Limit = {
  name: 'code-entries',
  count: codeRules.tries,
  seconds: codeRules.validSeconds.POST,
};

export const hashCode = (keys: Keys, customerId: string, code: string) =>
  keyedHash(keys, 'activation', customerId, code);

function newCode() {
  const { alphabet, length } = codeRules;
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Makes the code up only now, so that it is never stored readably, not even in the job. */
export const sendActivationCode: Job<Services, { customerId: string; id: string }> = {
  name: 'send-activation-code',
  retries: 4,
  async run({ database, keys, codeSender }, { customerId, id }) {
    const code = newCode();
    const request = await database.transaction({ role: 'jobs' }, ({ db }) =>
      db
        .updateTable('activation_codes as code')
        .from('customers')
        .set({ code_hash: hashCode(keys, customerId, code) })
        .whereRef('customers.id', '=', 'code.customer_id')
        .where('code.customer_id', '=', customerId)
        .where('code.id', '=', id)
        .returning(['channel', 'expires_at as expiresAt', 'number as customerNumber', 'phone'])
        .returning(['name', 'street', 'postcode', 'city', 'country'])
        .executeTakeFirst(),
    );
    if (!request) return;

    const { channel, expiresAt, customerNumber, phone, ...recipient } = request;
    await codeSender.send(
      channel === 'SMS' && phone
        ? { id, code, expiresAt, channel, mobile: phone }
        : { id, code, expiresAt, channel: 'POST', recipient, customerNumber },
    );
  },
};
