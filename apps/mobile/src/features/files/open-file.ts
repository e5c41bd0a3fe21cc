import { useNavigation } from '@react-navigation/native';
import { storedName, type LocalFile } from '../../outbox/job';
import { useVault } from '../../storage/use-vault';
import { useShowFile } from '../documents';

export interface Attachment {
  id: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export function useOpenFile() {
  const navigation = useNavigation();
  const show = useShowFile();
  const { work } = useVault();
  return {
    local: (file: LocalFile) => show({ ...file, read: () => work.getFile(storedName(file)) }),
    sent: ({ id }: { id: string }) => navigation.navigate('Viewer', { kind: 'attachment', id }),
  };
}
