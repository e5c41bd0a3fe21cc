import { subjectFrom } from '@insurance/domain/inbox-rules';
import { useJobs } from '../../outbox/use-outbox';
import { documentJob, messageJob } from './jobs';

/** The messages and documents in the outbox, oldest first, each with what a list shows of it. */
export function useOutgoing() {
  const messages = useJobs(messageJob).map((job) => ({
    job,
    isDocument: false,
    threadId: job.input.threadId,
    subject: job.input.subject,
    text: job.input.body,
  }));
  const documents = useJobs(documentJob).map((job) => ({
    job,
    isDocument: true,
    threadId: undefined,
    subject: job.input.subject,
    text: job.input.note ?? '',
  }));
  return [...messages, ...documents]
    .map(({ subject, ...item }) => {
      const names = item.job.files.map(({ name }) => name).join(', ');
      const needsFile = item.isDocument || item.text === '';
      return {
        ...item,
        needsFile,
        id: item.job.id,
        title: subject ?? subjectFrom(item.text || names),
      };
    })
    .sort((one, other) => one.job.createdAt.localeCompare(other.job.createdAt));
}

export type Outgoing = ReturnType<typeof useOutgoing>[number];
