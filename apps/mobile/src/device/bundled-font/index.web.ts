import { fontAsset } from './asset';
import type { ReadBundledFont } from './types';

export const readBundledFont: ReadBundledFont = async () =>
  new Uint8Array(await (await fetch(fontAsset().uri)).arrayBuffer());
