import { useNavigation } from '@react-navigation/native';
import { storedName, type LocalFile } from '../../outbox/job';

export interface Attachment {
  id: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export function useOpenFile() {
  const navigation = useNavigation();
  return {
    local: (file: LocalFile) =>
      navigation.navigate({ name: 'Viewer', params: { file: storedName(file) } } as never),
    sent: ({ id }: Attachment) =>
      navigation.navigate({ name: 'Viewer', params: { attachmentId: id } } as never),
  };
}
