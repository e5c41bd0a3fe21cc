import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import heic from 'heic-decode';

export interface HeicTask {
  path: string;
  /** Which of the file's pictures is its main one. */
  index: number;
  maxPixels: number;
}

export interface HeicPixels {
  width: number;
  height: number;
  data: Uint8ClampedArray<ArrayBuffer>;
}

const { path, index, maxPixels } = workerData as HeicTask;
const buffer = await readFile(path);

async function decode(): Promise<HeicPixels | null> {
  const image = (await heic.all({ buffer }))[index];
  // Another library measured the picture. This one must agree before it reserves the memory.
  return image && image.width * image.height <= maxPixels ? image.decode() : null;
}

const pixels = await decode().catch(() => null);
parentPort?.postMessage(pixels, pixels ? [pixels.data.buffer] : []);
