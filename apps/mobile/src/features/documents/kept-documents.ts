import type { Client } from 'urql';
import { request } from '../../api/client';
import { oneAfterAnother } from '../../api/one-after-another';
import { Unreachable } from '../../api/transport';
import type { Shelf } from '../../storage/shelf';
import { useRecord, useVault } from '../../storage/use-vault';
import { DocumentsQuery, downloadDocument, type Document } from './operations';

/** What the device keeps for use without a network, newest first. */
const budget = { documents: 200, megabytes: 50 };

interface KeptList {
  documents: Document[];
  /** False if the customer has older ones too. */
  whole: boolean;
}

const listKey = 'documents';
const filePrefix = 'documents/';

export const useKeptList = () => useRecord<KeptList>(useVault().cache, listKey);

async function updateList(client: Client, cache: Shelf) {
  const documents: Document[] = [];
  let after: string | null | undefined;
  do {
    const { me } = await request(client, DocumentsQuery, { first: 100, after });
    const { nodes, pageInfo } = me.documents;
    documents.push(...nodes);
    after = pageInfo.hasNextPage ? pageInfo.endCursor : null;
  } while (after && documents.length < budget.documents);
  const list: KeptList = { documents, whole: !after };
  if (JSON.stringify(list) !== JSON.stringify(cache.get(listKey))) await cache.set(listKey, list);
}

/** A file that does not fit leaves its room to older, smaller ones. */
function withinBudget(documents: Document[] = []) {
  let room = budget.megabytes * 1_000_000;
  return documents.filter(({ sizeBytes }) => {
    const fits = sizeBytes <= room;
    if (fits) room -= sizeBytes;
    return fits;
  });
}

/** Removes the files that were retracted or pushed out of the budget, and fetches the missing. */
async function updateFiles(client: Client, cache: Shelf) {
  const wanted = withinBudget(cache.get<KeptList>(listKey)?.documents);
  const missing = new Map(wanted.map(({ id }) => [filePrefix + id, id]));
  for (const name of await cache.fileNames(filePrefix)) {
    if (!missing.delete(name)) await cache.removeFile(name);
  }
  for (const [name, id] of missing) {
    // One file that the server cannot give must not hold up the others.
    const file = await downloadDocument(client, id).catch((error: unknown) => {
      if (error instanceof Unreachable) throw error;
    });
    if (file) await cache.putFile(name, file.content);
  }
}

const inTurn = oneAfterAnother();

export const updateKept = (client: Client, cache: Shelf) =>
  inTurn(() => updateList(client, cache).then(() => updateFiles(client, cache)));

export async function readKept(cache: Shelf, id: string) {
  const document = cache.get<KeptList>(listKey)?.documents.find((kept) => kept.id === id);
  if (!document) return undefined;
  const content = await cache.getFile(filePrefix + id);
  if (content) return { ...document, name: document.fileName, content };
  // If it is there but damaged, the next sync fetches it again.
  await cache.removeFile(filePrefix + id);
  return undefined;
}

export async function changeKept(cache: Shelf, id: string, change: 'read' | 'retracted') {
  const list = cache.get<KeptList>(listKey);
  if (!list?.documents.some((kept) => kept.id === id)) return;
  const documents =
    change === 'read'
      ? list.documents.map((kept) => (kept.id === id ? { ...kept, read: true } : kept))
      : list.documents.filter((kept) => kept.id !== id);
  await cache.set(listKey, { ...list, documents });
  if (change === 'retracted') await cache.removeFile(filePrefix + id);
}
