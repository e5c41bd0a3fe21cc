// react-native-compressor as its source behaves: 1280 px unless told, scaling up in manual mode,
// metadata kept, the original where that is smaller, and a crash on what it cannot decode.
import { randomUUID } from 'node:crypto';
import { File, Paths } from './file-system';

// Loaded on first use, as few tests need it.
const sharp = (content) => jest.requireActual('sharp')(Buffer.from(content));

export const compressor = { calls: 0, crashed: false };

export const Image = {
  async compress(uri, options) {
    const { compressionMethod = 'auto', maxWidth = 1280, maxHeight = 1280, output } = options;
    const original = await new File(uri).bytes();
    compressor.calls++;
    const content = await sharp(original)
      .autoOrient()
      .resize(maxWidth, maxHeight, {
        fit: 'inside',
        withoutEnlargement: compressionMethod === 'auto',
      })
      .keepMetadata()
      .toFormat(output ?? 'jpg')
      .toBuffer()
      .catch(() => {
        compressor.crashed = true;
        return new Promise(() => undefined);
      });
    if (content.length > original.length) return uri;
    const file = new File(Paths.cache, randomUUID());
    await file.write(content);
    return file.uri;
  },
};

/** For React Native's `Image.getSize`. */
export const getSize = async (uri) => sharp(await new File(uri).bytes()).metadata();
