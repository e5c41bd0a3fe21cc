import { useEffect, useEffectEvent, useState } from 'react';
import { useClient, type Client } from 'urql';
import { track } from '../../../analytics';
import { useSync } from '../../../api/sync';
import { useOnReconnect } from '../../../api/use-on-reconnect';
import type { NamedFile } from '../../../device/document-viewer/types';
import type { Routes } from '../../../routes';
import { useVault } from '../../../storage/use-vault';
import type { Vault } from '../../../storage/vault';
import { changeKept, readKept } from '../kept-documents';
import { downloadAttachment, downloadDocument, findDocument } from '../operations';
import { addReadMark, sendReadMarks } from '../read-marks';
import { readLocalFile } from './local-files';

export type ViewedFile = NamedFile & { title?: string };
type Outcome = ViewedFile | 'gone' | 'failed';

interface Opening {
  client: Client;
  vault: Vault;
  show: (outcome: Outcome) => void;
  sync: () => unknown;
}

/** A kept document shows at once. Only then is the server asked whether it has been retracted. */
async function openDocument({ client, vault: { cache }, show, sync }: Opening, id: string) {
  const kept = await readKept(cache, id).catch(() => undefined);
  const file = kept ?? (await downloadDocument(client, id));
  show(file ?? 'gone');
  if (file) track('document_opened');

  async function catchUp() {
    if (file && !file.read) await addReadMark(cache, id).catch(() => undefined);
    if (!file || (kept && !(await findDocument(client, id)))) {
      show('gone');
      await changeKept(cache, id, 'retracted');
    }
    if (await sendReadMarks(client, cache)) sync();
  }
  await catchUp().catch(() => undefined);
}

async function open(opening: Opening, { kind, id }: Routes['Viewer']) {
  const { client, vault, show } = opening;
  if (kind === 'document') return openDocument(opening, id);
  const file = await (kind === 'local' ? readLocalFile(vault, id) : downloadAttachment(client, id));
  show(file ?? 'gone');
}

/** The outcome is undefined while the file is on its way. */
export function useFile({ kind, id }: Routes['Viewer']) {
  const client = useClient();
  const vault = useVault();
  const { refresh } = useSync();
  const [outcome, show] = useState<Outcome>();

  const load = () =>
    void open({ client, vault, show, sync: refresh }, { kind, id }).catch(() => show('failed'));
  const loadOnce = useEffectEvent(load);
  useEffect(() => loadOnce(), []);

  function retry() {
    show(undefined);
    load();
  }
  useOnReconnect(() => {
    if (outcome === 'failed') retry();
  });
  return { outcome, retry };
}
