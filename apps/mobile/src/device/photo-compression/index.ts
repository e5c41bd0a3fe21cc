import { Image } from 'react-native';
import { Image as Compressor } from 'react-native-compressor';
import { cachedFile } from '../pickers/cached-file';
import { attempt } from '../result';
import { quality, type PhotoCompression } from './types';

export const photoCompression: PhotoCompression = {
  // The compressor crashes iOS on what it cannot decode, where this only rejects.
  measure: ({ uri }) => attempt(() => Image.getSize(uri)),
  shrink: (photo, { longSide, format }) =>
    attempt(async () => {
      const uri = await Compressor.compress(photo.uri, {
        // The manual method scales small photos up, and decodes large ones whole.
        compressionMethod: 'auto',
        maxWidth: longSide,
        maxHeight: longSide,
        output: format === 'png' ? 'png' : 'jpg',
        quality,
      });
      return cachedFile(uri, photo.name);
    }),
};
