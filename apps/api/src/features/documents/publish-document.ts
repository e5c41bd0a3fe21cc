import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { FileStore } from '../../ports.ts';

interface NewDocument {
  customerId: string;
  contractId: string | null;
  type: Tables['documents']['type'];
  title: string;
}

/** Comes before the transaction that publishes the file, so that no row ever lacks its file. */
export async function storePdf(files: FileStore, pdf: Uint8Array) {
  const id = randomUUID();
  const key = `documents/${id}.pdf`;
  await files.put(key, pdf);
  return { id, key, mime: 'application/pdf', size_bytes: pdf.length };
}

export async function publishDocument(
  { db, now }: Transaction,
  { customerId, contractId, type, title }: NewDocument,
  file: Awaited<ReturnType<typeof storePdf>>,
) {
  await db
    .insertInto('files')
    .values({ ...file, customer_id: customerId, name: `${title}.pdf` })
    .execute();
  await db
    .insertInto('documents')
    .values({
      customer_id: customerId,
      contract_id: contractId,
      file_id: file.id,
      type,
      title,
      created_at: now,
    })
    .execute();
}
