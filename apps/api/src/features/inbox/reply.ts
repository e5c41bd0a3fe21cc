import { clientId, rowId } from '@insurance/domain/fields';
import { replyForm } from '@insurance/domain/inbox-forms';
import { z } from 'zod';
import type { Clerk } from '../../db/actors.ts';
import type { Transaction } from '../../db/database.ts';
import { once } from '../../db/once.ts';
import { parseInput } from '../../refusal.ts';
import { sendPush } from '../notifications/index.ts';
import { advanceWorkItem, lockWorkItem } from '../work-queue/index.ts';
import { appendMessage } from './append-message.ts';

interface ReplyInput {
  id: string;
  workItemId: string;
  seenVersion: number;
  body: string;
  close: boolean;
}

const ids = z.object({ id: clientId, workItemId: rowId });

/** Gives the work item's id. */
export async function reply(tx: Transaction, clerk: Clerk, input: ReplyInput) {
  const { id, workItemId } = parseInput(ids, input);
  const item = await lockWorkItem(tx, clerk, workItemId, 'MESSAGE');
  const { customerId, subjectId: threadId } = item;
  const content = ['reply', workItemId, input.body, input.close];

  await once(tx, { customerId, id, content }, async () => {
    const { body } = parseInput(replyForm, input);
    const action = input.close ? 'REPLY_AND_CLOSE' : 'REPLY';
    await advanceWorkItem(tx, item, { action, seenVersion: input.seenVersion });
    await appendMessage(tx, { customerId, threadId, id, body, authorName: clerk.name });
    tx.enqueue(sendPush, { customerId, payload: { type: 'message', threadId } });
  });
  return workItemId;
}
