import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import type { StoredMime } from '@insurance/domain/file-rules';
import { fileTypeFromFile } from 'file-type';
import { refusal } from '../../refusal.ts';
import type { Received } from './receive.ts';

interface Content {
  mime: StoredMime;
  sizeBytes: number;
  open: () => Readable | Uint8Array;
}

const tailBytes = 64 * 1024;

/**
 * A whole PDF ends with its marker, perhaps followed by padding. One that was amended has earlier
 * markers too, so no object may begin after the last.
 */
async function wholePdf({ path, sizeBytes }: Received): Promise<Content> {
  const start = Math.max(0, sizeBytes - tailBytes);
  const tail = await text(createReadStream(path, { start, encoding: 'latin1' }));
  const marker = tail.lastIndexOf('%%EOF');
  if (marker < 0 || /\d\s+obj\b/.test(tail.slice(marker))) throw refusal('FILE_DAMAGED', 'file');
  return { mime: 'application/pdf', sizeBytes, open: () => createReadStream(path) };
}

/** What is kept of an upload: a PDF as it came, a picture drawn anew. */
export async function contentToStore(upload: Received): Promise<Content> {
  const { ext } = (await fileTypeFromFile(upload.path)) ?? {};
  if (ext === 'pdf') return wholePdf(upload);
  if (ext !== 'jpg' && ext !== 'png' && ext !== 'apng' && ext !== 'heic') {
    throw refusal('FILE_TYPE', 'file');
  }
  // Loaded on first use: the image library would add to the start of every command.
  const { redraw } = await import('./photos.ts');
  const { mime, bytes } = await redraw(upload.path, ext === 'apng' ? 'png' : ext);
  return { mime, sizeBytes: bytes.length, open: () => bytes };
}
