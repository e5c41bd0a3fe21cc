import type { StaffRole } from '@insurance/domain/staff-rules';
import type { Transaction } from '../../db/database.ts';
import { refusal } from '../../refusal.ts';

interface NewStaff {
  email: string;
  name: string;
  role: StaffRole;
  agencyId: string | null;
  passwordHash: string;
  /** One of the demo's people, whose password is public and stays. */
  invented?: boolean;
}

/** Gives the new id. */
export async function addStaff({ db }: Transaction, { invented = false, ...staff }: NewStaff) {
  const added = await db
    .insertInto('staff')
    .values({
      agency_id: staff.agencyId,
      role: staff.role,
      email: staff.email,
      name: staff.name,
      password_hash: staff.passwordHash,
      password_is_temporary: !invented,
      invented,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw refusal('ALREADY_TAKEN', 'email');
  return added.id;
}
