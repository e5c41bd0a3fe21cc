import type { Transaction } from '../../db/database.ts';
import { refusal } from '../../refusal.ts';

/** A reply that came after the last message on the customer's screen stays unread. */
export async function markReadUpTo({ db }: Transaction, customerId: string, messageId: string) {
  const seen = await db
    .selectFrom('messages')
    .innerJoin('threads', (join) =>
      join
        .onRef('threads.customer_id', '=', 'messages.customer_id')
        .onRef('threads.id', '=', 'messages.thread_id'),
    )
    .select(['thread_id as threadId', 'sent_at as sentAt'])
    .where('messages.customer_id', '=', customerId)
    .where('messages.id', '=', messageId)
    .forNoKeyUpdate('threads')
    .executeTakeFirst();
  if (!seen) throw refusal('NOT_FOUND', 'messageId');

  const laterReplies = db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('customer_id', '=', customerId)
    .where('thread_id', '=', seen.threadId)
    .where('sender', '=', 'AGENCY')
    .where('sent_at', '>', seen.sentAt);
  await db
    .updateTable('threads')
    .set((eb) => ({ unread: eb.fn('least', ['unread', laterReplies]) }))
    .where('customer_id', '=', customerId)
    .where('id', '=', seen.threadId)
    .execute();
  return seen.threadId;
}
