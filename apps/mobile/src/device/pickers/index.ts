import { acceptedMimes } from '@insurance/domain/file-rules';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { attempt, type DeviceResult } from '../result';
import { cachedFile } from './cached-file';
import type { PickedFile, Pickers, Source } from './types';

type Picked = DeviceResult<PickedFile[]>;

const photosOf = ({ assets }: ImagePickerResult) =>
  assets?.map(({ uri, fileName }) => cachedFile(uri, fileName));

const outcome = (value: PickedFile[] | undefined): Picked =>
  value ? { status: 'ok', value } : { status: 'cancelled' };

const open: Record<Source, (most: number) => Promise<Picked>> = {
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    // The camera's names are random.
    return outcome(assets?.map(({ uri }) => cachedFile(uri)));
  },
  // The system's photo picker needs no permission.
  async photos(most) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      // Or iOS would hand over TIFF, AVIF and RAW as they are.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return outcome(photosOf(result));
  },
  async files(most) {
    const { assets } = await getDocumentAsync({ type: [...acceptedMimes], multiple: most > 1 });
    return outcome(assets?.map(({ uri, name }) => cachedFile(uri, name)));
  },
};

let isOpen = false;

export const pickers: Pickers = {
  async pick(source, { most }) {
    // A second picker would throw on Android.
    if (isOpen) return { status: 'cancelled' };
    isOpen = true;
    const picked = await attempt(() => open[source](most));
    isOpen = false;
    return picked.status === 'ok' ? picked.value : picked;
  },
  async recover() {
    // Android may end only the screen, and then the call that opened the picker never returns.
    isOpen = false;
    const pending = await attempt(async () => {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? photosOf(result) : undefined;
    });
    return (pending.status === 'ok' ? pending.value : undefined) ?? [];
  },
  removeCopies: () =>
    Promise.all(
      ['ImagePicker', 'DocumentPicker'].map((name) =>
        attempt(() => new Directory(Paths.cache, name).delete()),
      ),
    ),
};
