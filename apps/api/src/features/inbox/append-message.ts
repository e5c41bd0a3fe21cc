import type { DocumentCategory } from '@insurance/domain/document-rules';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';

export interface Receipt {
  category: DocumentCategory;
  contractNumber: string | null;
}

interface NewMessage {
  customerId: string;
  threadId: string;
  id: string;
  body: string;
  /** Set for a clerk's message. */
  authorName?: string;
  receipt?: Receipt;
}

export async function appendMessage({ db, now }: Transaction, message: NewMessage) {
  const { customerId, threadId, id, body, authorName, receipt } = message;
  // Times rise strictly within a thread, so its order holds even where servers' clocks differ.
  const thread = await db
    .updateTable('threads')
    .set((eb) => ({
      updated_at: sql`greatest(${now}, updated_at + interval '1 millisecond')`,
      unread: eb('unread', '+', authorName ? 1 : 0),
    }))
    .where('customer_id', '=', customerId)
    .where('id', '=', threadId)
    .returning('updated_at')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('messages')
    .values({
      customer_id: customerId,
      id,
      thread_id: threadId,
      sender: authorName ? 'AGENCY' : 'CUSTOMER',
      author_name: authorName,
      body,
      sent_at: thread.updated_at,
      document_category: receipt?.category,
      contract_number: receipt?.contractNumber,
    })
    .execute();
}
