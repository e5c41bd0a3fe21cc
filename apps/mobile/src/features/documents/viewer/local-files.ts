import { useNavigation } from '@react-navigation/native';
import type { NamedFile } from '../../../device/document-viewer/types';
import { randomUUID } from '../../../device/random';
import type { Bytes } from '../../../device/sealed-storage/types';
import { useVault } from '../../../storage/use-vault';
import type { Vault } from '../../../storage/vault';

interface LocalFile extends Omit<NamedFile, 'content'> {
  /** Its bytes, from the vault say. Undefined if they are gone. */
  read: () => Promise<Bytes | undefined>;
}

// A file's name is personal, so the viewer's address holds only an id.
const lastShown = new WeakMap<Vault, LocalFile & { id: string }>();

/** Opens the viewer on a PDF or an image that is not on the server, or not yet. */
export function useShowFile() {
  const vault = useVault();
  const navigation = useNavigation();
  return (file: LocalFile) => {
    const id = randomUUID();
    lastShown.set(vault, { ...file, id });
    navigation.navigate('Viewer', { kind: 'local', id });
  };
}

export async function readLocalFile(vault: Vault, id: string) {
  const file = lastShown.get(vault);
  const content = file?.id === id ? await file.read() : undefined;
  return file && content ? { name: file.name, mime: file.mime, content } : null;
}
