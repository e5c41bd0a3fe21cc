import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { LinkRow } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useStatementTexts } from './screen-texts';
import { isComplete } from './statement';
import { useStoredStatement } from './stored-statement';

export function StatementLink() {
  const t = useStatementTexts();
  const navigation = useNavigation();
  const statement = useStoredStatement().value?.statement;
  const begun = statement && (isComplete(statement) ? 'linkSigned' : 'linkResume');
  return (
    <LinkRow
      leading={<IconTile glyph={FilePenLine} />}
      onPress={() => navigation.navigate('AccidentStatement')}
    >
      <Text strong>{t(begun ?? 'link')}</Text>
      <Text size="small" colour="muted">
        {t('linkHint')}
      </Text>
    </LinkRow>
  );
}
