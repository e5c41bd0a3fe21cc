import { clerkForms } from '@insurance/domain/claim-forms';
import type { ClerkAction } from '@insurance/domain/claim-rules';
import { clientId, rowId } from '@insurance/domain/fields';
import { z } from 'zod';
import type { Staff } from '../../db/actors.ts';
import type { Transaction } from '../../db/database.ts';
import { once } from '../../db/once.ts';
import { parseInput } from '../../refusal.ts';
import { sendPush } from '../notifications/index.ts';
import { advanceWorkItem, lockWorkItem } from '../work-queue/index.ts';
import { takeStep } from './take-step.ts';

export interface ActOnClaimInput {
  id: string;
  workItemId: string;
  seenVersion: number;
  action: ClerkAction;
  text?: string | null;
  items?: string[] | null;
  amountCents?: number | null;
}

const ids = z.object({ id: clientId, workItemId: rowId });

const pushTypes = {
  START_REVIEW: null,
  REQUEST_INFORMATION: 'claimInfoRequested',
  SETTLE: 'claimDecided',
  REJECT: 'claimDecided',
} as const;

/** Gives the work item's id. */
export async function actOnClaim(tx: Transaction, clerk: Staff, input: ActOnClaimInput) {
  const { id, workItemId } = parseInput(ids, input);
  const { action, seenVersion } = input;
  const item = await lockWorkItem(tx, clerk, workItemId, 'CLAIM');
  const { customerId, subjectId: claimId } = item;
  const content = ['actOnClaim', workItemId, action, input.text, input.items, input.amountCents];

  await once(tx, { customerId, id, content }, async () => {
    const said = parseInput(clerkForms[action], input);
    await advanceWorkItem(tx, item, { action, seenVersion });
    await takeStep(tx, { customerId, claimId, id, step: action, authorName: clerk.name, ...said });
    const type = pushTypes[action];
    if (type) tx.enqueue(sendPush, { customerId, payload: { type, claimId } });
  });
  return workItemId;
}
