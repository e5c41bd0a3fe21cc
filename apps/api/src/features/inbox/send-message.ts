import { clientId, rowId } from '@insurance/domain/fields';
import { messageForm } from '@insurance/domain/inbox-forms';
import { subjectFrom } from '@insurance/domain/inbox-rules';
import { z } from 'zod';
import type { Transaction } from '../../db/database.ts';
import { once } from '../../db/once.ts';
import { parseInput, refusal } from '../../refusal.ts';
import { raiseWorkItem } from '../work-queue/index.ts';
import { appendMessage } from './append-message.ts';

interface SendMessageInput {
  id: string;
  threadId?: string | null;
  subject?: string | null;
  body: string;
}

const messageInput = messageForm.extend({ threadId: rowId.nullish() });

async function startThread({ db, now }: Transaction, customerId: string, subject: string) {
  return db
    .insertInto('threads')
    .values({ customer_id: customerId, subject, updated_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

async function findThread({ db }: Transaction, customerId: string, id: string) {
  const thread = await db
    .selectFrom('threads')
    .select('id')
    .where('customer_id', '=', customerId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!thread) throw refusal('NOT_FOUND', 'threadId');
  return thread;
}

/** Gives the message's id. */
export async function sendMessage(tx: Transaction, customerId: string, input: SendMessageInput) {
  const { id } = parseInput(z.object({ id: clientId }), input);
  const content = ['sendMessage', input.threadId, input.subject, input.body];

  await once(tx, { customerId, id, content }, async () => {
    const { threadId, subject, body } = parseInput(messageInput, input);
    const thread = threadId
      ? await findThread(tx, customerId, threadId)
      : await startThread(tx, customerId, subject ?? subjectFrom(body));
    await raiseWorkItem(tx, { customerId, kind: 'MESSAGE', subjectId: thread.id });
    await appendMessage(tx, { customerId, threadId: thread.id, id, body });
  });
  return id;
}
