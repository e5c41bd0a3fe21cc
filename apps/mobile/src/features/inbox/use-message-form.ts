import { messageForm } from '@insurance/domain/inbox-forms';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useClient } from 'urql';
import { request } from '../../api/client';
import { graphql } from '../../api/graphql';
import { useSync } from '../../api/sync';
import { useWriteId } from '../../api/use-write-id';
import { push } from '../../device/push';
import { useForm } from '../../ui/forms/use-form';
import { drafts } from './drafts';

const SendMessage = graphql(`
  mutation SendMessage($input: SendMessageInput!) {
    sendMessage(input: $input) {
      message {
        id
        threadId
      }
      problems {
        code
        path
        retryAfterSeconds
      }
    }
  }
`);

interface Options {
  /** Left out for a new conversation. */
  threadId?: string;
  subject?: string;
  onSent?: (threadId: string) => void;
}

export function useMessageForm({ threadId, subject = '', onSent }: Options) {
  const client = useClient();
  const sync = useSync();
  const writeId = useWriteId();
  const draftKey = threadId ?? `new ${subject}`;
  const blank = { subject, body: '' };

  const form = useForm(messageForm, drafts.get(draftKey) ?? blank, async (values, { reset }) => {
    const input = { ...values, threadId, id: writeId.idFor(values) };
    const { message, problems } = (await request(client, SendMessage, { input })).sendMessage;
    if (message) {
      writeId.done();
      drafts.delete(draftKey);
      reset(blank);
      void sync.refresh();
      onSent?.(message.threadId);
      // Now that an answer is awaited, the reason for the question is plain.
      void push.askPermission();
    }
    return problems;
  });

  const typed = useWatch({ control: form.control });
  useEffect(() => {
    if (typed.body) drafts.set(draftKey, { subject: typed.subject ?? '', body: typed.body });
    else drafts.delete(draftKey);
  }, [draftKey, typed.subject, typed.body]);

  return form;
}
