import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useSync } from '../../api/sync';
import { LinkRow, RowGroup } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useReadMarks } from './read-marks';
import { useDocumentTexts } from './texts';

export function DocumentsLink() {
  const t = useDocumentTexts();
  const navigation = useNavigation();
  const marks = useReadMarks();
  const count = (useSync().data?.unreadDocuments ?? 0) - marks.length;
  return (
    <RowGroup>
      <LinkRow
        leading={<IconTile glyph={FolderOpen} />}
        onPress={() => navigation.navigate('Documents')}
      >
        <Row gap="s" wrap spread>
          <Text strong>{t('documents')}</Text>
          {count > 0 && <Chip tone="info" label={t('unreadCount', { count })} />}
        </Row>
      </LinkRow>
    </RowGroup>
  );
}
