import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { fileRules } from '@insurance/domain/file-rules';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { refusal } from '../../refusal.ts';
import type { HeicPixels, HeicTask } from './heic-worker.ts';

// Each picture is seen once, and the cache would keep its memory and its deleted file.
sharp.cache(false);

// These bound the memory in use, and leave threads of Node's pool free for files and passwords.
const inTurn = pLimit(2);
const heicInTurn = pLimit(1);
const heicTimeoutMs = 120_000;

function damaged(): never {
  throw refusal('FILE_DAMAGED', 'file');
}

/** sharp writes no metadata unless asked to, which is what removes the GPS position. */
const fitted = (image: Sharp) =>
  image
    .autoOrient()
    .resize(fileRules.maxEdge, fileRules.maxEdge, { fit: 'inside', withoutEnlargement: true });

// The optimal Huffman table saves a few percent, but needs the whole picture in memory.
const asJpeg = (image: Sharp) =>
  fitted(image).jpeg({ quality: 85, optimiseCoding: false }).toBuffer().catch(damaged);

/** A worker serves one photo, because the decoder's memory only ever grows. */
async function decodeHeic(task: HeicTask) {
  const worker = new Worker(new URL('./heic-worker.ts', import.meta.url), {
    workerData: task,
    // The decoder prints its complaints.
    stdout: true,
  });
  try {
    const signal = AbortSignal.timeout(heicTimeoutMs);
    const [pixels] = (await once(worker, 'message', { signal })) as [HeicPixels | null];
    const { data, width, height } = pixels ?? damaged();
    return sharp(data, { raw: { width, height, channels: 4 } }).flatten({ background: 'white' });
  } finally {
    await worker.terminate();
  }
}

/** The picture upright, within the size limit and without metadata, in a form that browsers show. */
export async function redraw(path: string, type: 'jpg' | 'png' | 'heic') {
  // Some phones write JPEGs that draw a warning from the decoder and are fine all the same.
  const image = sharp(path, { failOn: 'error', limitInputPixels: false });
  const { width, height, pagePrimary = 0 } = await image.metadata().catch(damaged);
  const maxPixels = (type === 'heic' ? fileRules.maxHeicMegapixels : fileRules.maxMegapixels) * 1e6;
  if (width * height > maxPixels) throw refusal('IMAGE_TOO_LARGE', 'file');

  if (type === 'png') {
    const bytes = await inTurn(() => fitted(image).png().toBuffer().catch(damaged));
    return { mime: 'image/png', bytes } as const;
  }
  const bytes = await (type === 'heic'
    ? heicInTurn(async () => asJpeg(await decodeHeic({ path, index: pagePrimary, maxPixels })))
    : inTurn(() => asJpeg(image)));
  return { mime: 'image/jpeg', bytes } as const;
}
