import type { Transaction } from '../../db/database.ts';
import { refusal } from '../../refusal.ts';

interface NewClerk {
  agencyNumber: string;
  email: string;
  name: string;
  passwordHash: string;
}

export async function addClerk({ db }: Transaction, clerk: NewClerk) {
  const agency = await db
    .selectFrom('agencies')
    .select('id')
    .where('number', '=', clerk.agencyNumber)
    .executeTakeFirst();
  if (!agency) throw refusal('NOT_FOUND', 'agency');

  const added = await db
    .insertInto('staff')
    .values({
      agency_id: agency.id,
      email: clerk.email,
      name: clerk.name,
      password_hash: clerk.passwordHash,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw refusal('NOT_ALLOWED', 'email');
  return { staffId: added.id, agencyId: agency.id };
}
