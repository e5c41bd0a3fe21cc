import { hash, randomBytes } from 'node:crypto';
import { staffSignInForm } from '@insurance/domain/access-forms';
import { signInRules } from '@insurance/domain/access-rules';
import { staffActor, type Staff } from '../../db/actors.ts';
import { Reader } from '../../db/reader.ts';
import { defineRead, type Slots } from '../../db/reads.ts';
import type { Exchange } from '../../http/exchange.ts';
import { parseInput } from '../../refusal.ts';
import { secondsAfter, type Services } from '../../services.ts';
import { asGuessFrom, checkPassword } from '../access/index.ts';

const staffCookie = { name: 'staff', path: '/office/graphql' };
const hashToken = (token: string) => hash('sha256', token, 'base64url');

export async function signInClerk(services: Services, http: Exchange, input: unknown) {
  const { email, password } = parseInput(staffSignInForm, input);
  const { database } = services;

  const clerk = await asGuessFrom(services, http.address, async () => {
    const account = await database.transaction({ role: 'access' }, ({ db }) =>
      db
        .selectFrom('staff')
        .select(['id', 'password_hash as passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst(),
    );
    return checkPassword(services, { lockKey: `staff ${email}`, password, account });
  });

  const token = randomBytes(32).toString('base64url');
  await database.transaction({ role: 'access' }, async ({ db, now }) => {
    await db
      .deleteFrom('staff_sign_ins')
      .where('staff_id', '=', clerk.id)
      .where('expires_at', '<=', now)
      .execute();
    await db
      .insertInto('staff_sign_ins')
      .values({
        token_hash: hashToken(token),
        staff_id: clerk.id,
        expires_at: secondsAfter(now, signInRules.staffSeconds),
      })
      .execute();
  });
  http.setCookie(staffCookie, token);
}

export async function signOutClerk({ database }: Services, http: Exchange) {
  const token = http.cookie(staffCookie);
  if (!token) return;
  await database.transaction({ role: 'access' }, ({ db }) =>
    db.deleteFrom('staff_sign_ins').where('token_hash', '=', hashToken(token)).execute(),
  );
  http.clearCookie(staffCookie);
}

const clerkByToken = defineRead((db, { tokenHash, now }: Slots<{ tokenHash: string; now: Date }>) =>
  db
    .selectFrom('staff_sign_ins')
    .innerJoin('staff', 'staff.id', 'staff_id')
    .select(['staff.id as staffId', 'role as staffRole', 'name', 'agency_id as agencyId'])
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now),
);

export async function identifyStaff(services: Services, http: Exchange): Promise<Staff | null> {
  const token = http.cookie(staffCookie);
  if (!token) return null;
  const clerk = await new Reader(services.database, { role: 'access' }).first(clerkByToken, {
    tokenHash: hashToken(token),
    now: services.clock(),
  });
  return clerk && staffActor(clerk);
}
