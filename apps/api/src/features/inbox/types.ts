import { documentCategories } from '@insurance/domain/document-rules';
import { senders } from '@insurance/domain/inbox-rules';
import type { RowOf } from '../../db/reads.ts';
import type { Builder } from '../../graphql/builder.ts';
import { page, pageArgs } from '../../graphql/pages.ts';
import { connectionType } from '../../graphql/wrappers.ts';
import type { Receipt } from './append-message.ts';
import { messagesOfThread, type messageById, type threadById } from './queries.ts';

type ThreadRow = RowOf<typeof threadById>;

export function defineThreads(builder: Builder) {
  const Sender = builder.enumType('Sender', { values: senders });

  const DocumentCategory = builder.enumType('DocumentCategory', { values: documentCategories });

  const Receipt = builder.objectRef<Receipt>('Receipt').implement({
    fields: (t) => ({
      category: t.expose('category', { type: DocumentCategory }),
      contractNumber: t.exposeString('contractNumber', { nullable: true }),
    }),
  });

  const Message = builder.objectRef<RowOf<typeof messageById>>('Message').implement({
    fields: (t) => ({
      id: t.exposeID('id'),
      threadId: t.exposeID('threadId'),
      sender: t.expose('sender', { type: Sender }),
      authorName: t.exposeString('authorName', { nullable: true }),
      body: t.exposeString('body'),
      sentAt: t.expose('sentAt', { type: 'DateTime' }),
      attachments: t.expose('attachments', { type: ['Attachment'] }),
      receipt: t.field({
        type: Receipt,
        nullable: true,
        description: 'Set on a message that `sendDocument` made. It never changes.',
        resolve: ({ category, contractNumber }) => category && { category, contractNumber },
      }),
    }),
  });
  const MessageConnection = connectionType(builder, Message);

  const Preview = builder.objectRef<ThreadRow['preview']>('Preview').implement({
    description: 'The beginning of the latest message.',
    fields: (t) => ({ sender: t.expose('sender', { type: Sender }), text: t.exposeString('text') }),
  });

  const Thread = builder.objectRef<ThreadRow>('Thread').implement({
    fields: (t) => ({
      id: t.exposeID('id'),
      subject: t.exposeString('subject'),
      updatedAt: t.expose('updatedAt', { type: 'DateTime' }),
      unread: t.exposeInt('unread', { description: 'Replies that the customer has not read.' }),
      preview: t.expose('preview', { type: Preview }),
      messages: t.field({
        type: MessageConnection,
        description: 'Newest first.',
        args: pageArgs(t.arg),
        resolve: ({ customerId, id }, args, { read }) =>
          page(args, (keyset) =>
            read.all(messagesOfThread, { customerId, threadId: id, ...keyset }),
          ),
      }),
    }),
  });

  return { DocumentCategory, Message, Thread };
}
