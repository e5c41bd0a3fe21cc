import { informationForm } from '@insurance/domain/claim-forms';
import { claimRules } from '@insurance/domain/claim-rules';
import { clientId, rowId } from '@insurance/domain/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../db/database.ts';
import { once } from '../../db/once.ts';
import { parseInput, refusal } from '../../refusal.ts';
import { attachFiles } from '../files/index.ts';
import { raiseWorkItem } from '../work-queue/index.ts';
import { takeStep } from './take-step.ts';

interface AddInformationInput {
  id: string;
  claimId: string;
  text?: string | null;
  attachmentIds?: string[] | null;
}

const ids = z.object({ id: clientId, claimId: rowId });

async function requireRoom({ db }: Transaction, customerId: string, claimId: string) {
  const { count } = await db
    .selectFrom('claim_events')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('customer_id', '=', customerId)
    .where('claim_id', '=', claimId)
    .executeTakeFirstOrThrow();
  // Every claim has the event of its submission.
  if (count === 0) throw refusal('NOT_FOUND', 'claimId');
  if (count >= claimRules.events) throw refusal('CLAIM_FULL');
}

/** Gives the claim's id. */
export async function addInformation(
  tx: Transaction,
  customerId: string,
  input: AddInformationInput,
) {
  const { id, claimId } = parseInput(ids, input);
  const fileIds = input.attachmentIds ?? [];
  const content = ['addInformation', claimId, input.text, fileIds];

  await once(tx, { customerId, id, content }, async () => {
    await requireRoom(tx, customerId, claimId);
    const { text, attachmentIds } = parseInput(informationForm, input);
    await raiseWorkItem(tx, { customerId, kind: 'CLAIM', subjectId: claimId });
    await takeStep(tx, { customerId, claimId, id, step: 'ADD_INFORMATION', text });
    await attachFiles(tx, {
      customerId,
      ownerKind: 'CLAIM_EVENT',
      ownerId: id,
      fileIds: attachmentIds,
    });
  });
  return claimId;
}
