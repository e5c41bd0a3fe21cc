import { blobFile } from '../pickers/blob-file';
import { attempt } from '../result';
import { quality, type PhotoCompression } from './types';

/** A browser turns the photo upright, and decodes it only when it is drawn. */
const load = (src: string) =>
  new Promise<HTMLImageElement>((resolve, reject) => {
    const image = Object.assign(new Image(), { onerror: reject, src });
    image.onload = () => resolve(image);
  });

export const photoCompression: PhotoCompression = {
  measure: ({ uri }) => attempt(() => load(uri)),
  shrink: (photo, { longSide, format }) =>
    attempt(async () => {
      const image = await load(photo.uri);
      const scale = Math.min(1, longSide / Math.max(image.width, image.height));
      const scaled = (side: number) => Math.max(1, Math.round(side * scale));
      const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser gave no canvas');
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      return blobFile(await canvas.convertToBlob({ type: `image/${format}`, quality }), photo.name);
    }),
};
