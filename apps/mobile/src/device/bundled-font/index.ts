import { File } from 'expo-file-system';
import { fontAsset } from './asset';
import type { ReadBundledFont } from './types';

export const readBundledFont: ReadBundledFont = async () => {
  // In a release build this only copies the file out of the app's own package.
  const { localUri, uri } = await fontAsset().downloadAsync();
  return new File(localUri ?? uri).bytes();
};
