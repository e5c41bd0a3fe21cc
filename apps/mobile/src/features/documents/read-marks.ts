import type { Client } from 'urql';
import { request } from '../../api/client';
import type { Shelf } from '../../storage/shelf';
import { useRecord, useVault } from '../../storage/use-vault';
import { changeKept } from './kept-documents';
import { MarkDocumentRead } from './operations';

const key = 'documents-read';
const none: string[] = [];
const marksIn = (cache: Shelf) => cache.get<string[]>(key) ?? none;

/** The documents that have been read here, which the server has yet to hear of. */
export const useReadMarks = () => useRecord<string[]>(useVault().cache, key) ?? none;

export const addReadMark = (cache: Shelf, id: string) =>
  cache.set(key, [...new Set([...marksIn(cache), id])]);

/** Gives whether there were any. */
export async function sendReadMarks(client: Client, cache: Shelf) {
  const marks = marksIn(cache);
  for (const id of marks) {
    await request(client, MarkDocumentRead, { id });
    await changeKept(cache, id, 'read');
    await cache.set(
      key,
      marksIn(cache).filter((other) => other !== id),
    );
  }
  return marks.length > 0;
}
