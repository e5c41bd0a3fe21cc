import { useRef } from 'react';
import { useClient } from 'urql';
import { useSync } from '../../api/sync';
import { useAfterSync } from '../../api/use-after-sync';
import { useVault } from '../../storage/use-vault';
import { updateKept } from './kept-documents';
import { sendReadMarks } from './read-marks';

/** The start query does not show the retraction of a document that has been read. */
const checkEveryMinutes = 5;

/** Keeps the documents on the device up to date, and tells the server which were read offline. */
export function useKeptDocuments() {
  const client = useClient();
  const { cache } = useVault();
  const { data, refresh } = useSync();
  const checked = useRef({ signs: '', at: 0 });
  const signs = [data?.unreadDocuments, data?.contracts.length, data?.threads.nodes[0]?.id].join();

  useAfterSync(async () => {
    if (await sendReadMarks(client, cache)) void refresh();
    const at = Date.now();
    const isRecent = at - checked.current.at < checkEveryMinutes * 60_000;
    if (isRecent && signs === checked.current.signs) return;
    await updateKept(client, cache);
    checked.current = { signs, at };
  });
}
