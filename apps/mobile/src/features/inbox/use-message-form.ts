import { messageWithFilesForm } from '@insurance/domain/inbox-forms';
import { track } from '../../analytics';
import { messageJob } from './jobs';
import { useOutboxForm } from './use-outbox-form';

interface Options {
  place: string;
  /** Left out for a new conversation. */
  threadId?: string;
  subject?: string;
  onQueued: (jobId: string) => void;
}

export const useMessageForm = ({ place, threadId, subject = '', onQueued }: Options) =>
  useOutboxForm({
    place,
    schema: messageWithFilesForm,
    blank: { subject, body: '' },
    kind: messageJob,
    toInput: (values) => ({ threadId, subject: values.subject, body: values.body ?? '' }),
    onQueued(jobId) {
      track('message_sent');
      onQueued(jobId);
    },
  });
