import { localFile, type Job, type LocalFile } from '../../outbox/job';
import { useOutbox } from '../../outbox/use-outbox';
import { useVault } from '../../storage/use-vault';

export interface WithFiles {
  files: LocalFile[];
  attachmentIds: string[];
}
export const noFiles: WithFiles = { files: [], attachmentIds: [] };

export const places = {
  reply: (threadId: string) => `message/${threadId}`,
  newMessage: (contractId = 'any') => `message/new/${contractId}`,
  document: 'document',
};

/** The vault record behind `useDraft(place)`. */
export const recordOf = (place: string) => `draft/${place}`;

type Draft = Partial<WithFiles> & Record<string, unknown>;

/** Takes a job back into the form at `place`. What was written there since is kept as well. */
export function useReturnToDraft() {
  const outbox = useOutbox();
  const { work } = useVault();
  return (job: Job<object>, place: string, textField: 'body' | 'note' | 'text') => {
    const since = work.get<Draft>(recordOf(place)) ?? {};
    const given: Draft = Object.fromEntries(
      Object.entries(job.input).map(([name, value]) => [name, value ?? '']),
    );
    const files = [...job.files.map(localFile), ...(since.files ?? [])];
    const value = {
      ...given,
      [textField]: [given[textField], since[textField]].filter(Boolean).join('\n\n'),
      files,
      attachmentIds: files.map(({ id }) => id),
    };
    return outbox.returnToDraft(job.id, { key: recordOf(place), value });
  };
}
