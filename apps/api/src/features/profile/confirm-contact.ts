import { contactCodeForm } from '@insurance/domain/profile-forms';
import type { ChangeState, ProfilePart } from '@insurance/domain/profile-rules';
import type { SignedInCustomer } from '../../db/actors.ts';
import type { Transaction } from '../../db/database.ts';
import { parseInput, refusal } from '../../refusal.ts';
import type { Services } from '../../services.ts';
import { checkContactCode, countCodeRequest, orderCode, setLoginEmail } from '../access/index.ts';
import { currentValues, sameValues } from './current-values.ts';
import { handToAgency, lockPart, openChange, type PartOf } from './open-changes.ts';
import { codeRoute } from './request-change.ts';

async function awaitingCode(tx: Transaction, of: PartOf) {
  await lockPart(tx, of);
  const change = await openChange(tx, of);
  if (change?.state !== 'AWAITING_CODE') throw refusal('NOT_ALLOWED');
  return change;
}

const advance = (
  { db }: Transaction,
  { customerId, id }: { customerId: string; id: string },
  to: { state: ChangeState; verified: boolean },
) =>
  db
    .updateTable('profile_changes')
    .set(to)
    .where('customer_id', '=', customerId)
    .where('id', '=', id)
    .execute();

/** If the channel has gone down meanwhile, the change goes to the agency without a code. */
export async function resendContactCode(
  services: Services,
  { caller, address }: { caller: SignedInCustomer; address: string },
  part: ProfilePart,
) {
  const { customerId } = caller;
  const of = { customerId, part };
  const { id, values } = await services.database.transaction(caller, (tx) => awaitingCode(tx, of));
  const route = codeRoute(services, values);
  if (route) await countCodeRequest(services, { address, customer: customerId, ...route });

  await services.database.transaction(caller, async (tx) => {
    if ((await awaitingCode(tx, of)).id !== id) throw refusal('CHANGED_MEANWHILE');
    if (route) return orderCode(tx, { customerId, ...route, typed: values });
    await advance(tx, { customerId, id }, { state: 'PENDING', verified: false });
    await handToAgency(tx, customerId, id);
  });
  return id;
}

/** Hands the change to the agency. An address that is on file already needs no clerk. */
export async function confirmContact(
  services: Services,
  caller: SignedInCustomer,
  input: { part: ProfilePart; code: string },
) {
  const { database } = services;
  const { customerId } = caller;
  const { part } = input;
  const of = { customerId, part };
  const { code } = parseInput(contactCodeForm, input);
  const open = await database.transaction(caller, (tx) => openChange(tx, of));
  // Also the answer to a repeat, whose first reply was lost.
  if (open?.state === 'PENDING') return open.id;
  if (!open || (part !== 'PHONE' && part !== 'EMAIL')) throw refusal('NOT_ALLOWED');
  const proved = await checkContactCode(services, customerId, part, code);

  const { id, onFile } = await database.transaction(caller, async (tx) => {
    const { id, values } = await awaitingCode(tx, of);
    if ((values.phone ?? values.email) !== proved) throw refusal('CODE_VOID', 'code');
    await tx.db
      .deleteFrom('codes')
      .where('customer_id', '=', customerId)
      .where('purpose', '=', part)
      .execute();
    const onFile = sameValues(part, await currentValues(tx, customerId, part), values);
    await advance(
      tx,
      { customerId, id },
      { state: onFile ? 'CONFIRMED' : 'PENDING', verified: true },
    );
    if (!onFile) await handToAgency(tx, customerId, id);
    return { id, onFile };
  });
  if (onFile && part === 'EMAIL') {
    const isLogin = await database.transaction({ role: 'access' }, (tx) =>
      setLoginEmail(tx, customerId, proved),
    );
    if (!isLogin) throw refusal('EMAIL_IS_OTHER_LOGIN');
  }
  return id;
}
