import { randomBytes } from 'node:crypto';
import { newStaffForm } from '@insurance/domain/staff-forms';
import type { Staff } from '../../db/actors.ts';
import type { Transaction } from '../../db/database.ts';
import { parseInput, refusal } from '../../refusal.ts';
import type { Services } from '../../services.ts';
import { hashPassword } from '../access/index.ts';
import { recordAudit } from '../audit/index.ts';
import { addStaff } from './add-staff.ts';

/** An administrator, or the operator at the command line. */
type Authority = Staff | { role: 'operator'; staffId?: undefined };

async function temporaryPassword() {
  const password = randomBytes(15).toString('base64url');
  return { password, passwordHash: await hashPassword(password) };
}

async function expectAgency({ db }: Transaction, agencyId: string | null) {
  if (!agencyId) return;
  const agency = db.selectFrom('agencies').select('id').where('id', '=', agencyId);
  if (!(await agency.executeTakeFirst())) throw refusal('NOT_FOUND', 'agencyId');
}

/** Gives the password for the first sign-in, which is shown this once. */
export async function addWithPassword({ database }: Services, by: Authority, input: unknown) {
  const form = parseInput(newStaffForm, input);
  const { password, passwordHash } = await temporaryPassword();
  await database.transaction(by, async (tx) => {
    await expectAgency(tx, form.agencyId);
    const subjectId = await addStaff(tx, { ...form, passwordHash });
    await recordAudit(tx, { action: 'STAFF_ADDED', staffId: by.staffId, subjectId });
  });
  return { email: form.email, password };
}
