import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { signInRules } from '@insurance/domain/access-rules';
import type { Limit } from '../../db/limits.ts';
import { refusal } from '../../refusal.ts';
import type { Services } from '../../services.ts';

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, two passes. */
export const hashPassword = (password: string) => hash(password);

const passwordTries: Limit = {
  name: 'password',
  count: signInRules.tries,
  seconds: signInRules.lockSeconds,
};
const failuresPerAddress: Limit = { name: 'failures', count: 100, seconds: 15 * 60 };

let nobodysHash: Promise<string> | undefined;

/** Runs a guess at a secret. Only failures count towards the limit of the caller's address. */
export async function asGuessFrom<Result>(
  { limits }: Services,
  address: string,
  guess: () => Promise<Result>,
) {
  const { allowed, retryAfterSeconds } = await limits.take(failuresPerAddress, address);
  if (!allowed) throw refusal('TOO_MANY_REQUESTS', undefined, retryAfterSeconds);
  const result = await guess();
  await limits.giveBack(failuresPerAddress, address);
  return result;
}

/**
 * Gives the account back if the password is right. A login without an account takes as long,
 * answers the same and is locked in the same way.
 */
export async function checkPassword<Account extends { passwordHash: string }>(
  { limits }: Services,
  attempt: { lockKey: string; password: string; account: Account | undefined },
): Promise<Account> {
  const { lockKey, password, account } = attempt;
  // Counted before the slow check, so that parallel guesses cannot slip past the limit.
  const { allowed, left, retryAfterSeconds } = await limits.take(passwordTries, lockKey);
  if (!allowed) throw refusal('SIGN_IN_LOCKED', undefined, retryAfterSeconds);

  const expected = account?.passwordHash ?? (await (nobodysHash ??= hashPassword(randomUUID())));
  if ((await verify(expected, password)) && account) {
    await limits.reset(passwordTries, lockKey);
    return account;
  }
  if (left > 0) throw refusal('CREDENTIALS_WRONG');
  await limits.block(passwordTries, lockKey);
  throw refusal('SIGN_IN_LOCKED', undefined, passwordTries.seconds);
}

export const liftLock = ({ limits }: Services, lockKey: string) =>
  limits.reset(passwordTries, lockKey);
