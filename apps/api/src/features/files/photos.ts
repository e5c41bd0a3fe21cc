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
const inTurn = pLimit(1);
const heicInTurn = pLimit(1);
const heicTimeoutMs = 120_000;

function damaged(): never {
  throw refusal('FILE_DAMAGED', 'file');
}

/** sharp writes no metadata unless asked to, which is what removes the GPS position. */
async function draw(image: Sharp, path: string) {
  const { size } = await image
    .autoOrient()
    .resize(fileRules.maxEdge, fileRules.maxEdge, { fit: 'inside', withoutEnlargement: true })
    .toFile(path)
    .catch((error: unknown) => {
      // sharp's errors have no codes, and a full or failing disk is no fault of the picture.
      if (/No space left|quota exceeded|Input\/output error/.test(String(error))) throw error;
      return damaged();
    });
  return { path, sizeBytes: size };
}

// The optimal Huffman table saves a few percent, but needs the whole picture in memory.
const asJpeg = (image: Sharp) => image.jpeg({ quality: 85, optimiseCoding: false });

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

/** Writes a copy beside the picture: upright, within the size limit, and fit for any browser. */
export async function redraw(path: string, type: 'jpg' | 'png' | 'heic') {
  // Some phones write JPEGs that draw a warning from the decoder and are fine all the same.
  const image = sharp(path, { failOn: 'error', limitInputPixels: false });
  const { width, height, pagePrimary = 0 } = await image.metadata().catch(damaged);
  const maxPixels = (type === 'heic' ? fileRules.maxHeicMegapixels : fileRules.maxMegapixels) * 1e6;
  if (width * height > maxPixels) throw refusal('IMAGE_TOO_LARGE', 'file');

  const target = `${path}-redrawn`;
  const heic = { path, index: pagePrimary, maxPixels };
  const drawn = await (type === 'heic'
    ? heicInTurn(async () => draw(asJpeg(await decodeHeic(heic)), target))
    : inTurn(() => draw(type === 'png' ? image.png() : asJpeg(image), target)));
  return { ...drawn, mime: type === 'png' ? 'image/png' : 'image/jpeg' } as const;
}
