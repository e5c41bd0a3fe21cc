// expo-image-picker and expo-document-picker as their sources behave: copies land in the cache,
// a photo's name, size and width may be missing, and a second pick at once throws on Android.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { Directory, File, Paths } from './file-system';

export const picker = {
  /** What the customer chooses next, as `{ name, content }`. None is a cancelled pick. */
  next: [],
  cameraAllowed: true,
  /** Android ends the app while the camera is open: the call never returns. */
  endsApp: false,
  pending: null,
  isOpen: false,
  reset: () =>
    Object.assign(picker, {
      next: [],
      cameraAllowed: true,
      endsApp: false,
      pending: null,
      isOpen: false,
    }),
};

async function pick(folderName, describe) {
  if (picker.isOpen && Platform.OS === 'android') throw new Error('Different picking in progress');
  picker.isOpen = true;
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const assets = [];
  for (const chosen of picker.next.splice(0)) {
    const file = new File(folder, randomUUID());
    await file.write(chosen.content);
    assets.push({ uri: file.uri, ...describe(chosen) });
  }
  picker.isOpen = false;
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

const pickPhotos = () => pick('ImagePicker', ({ name }) => ({ fileName: name, width: 0 }));

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: async () => ({ granted: picker.cameraAllowed }),
  launchImageLibraryAsync: pickPhotos,
  async launchCameraAsync() {
    if (!picker.cameraAllowed) throw new Error('Missing camera permission');
    const result = await pickPhotos();
    if (!picker.endsApp) return result;
    picker.pending = result;
    await new Promise(() => undefined);
  },
  async getPendingResultAsync() {
    const { pending } = picker;
    picker.pending = null;
    return Platform.OS === 'android' ? pending : null;
  },
};

export const documentPicker = {
  getDocumentAsync: () => pick('DocumentPicker', ({ name }) => ({ name })),
};
