import { isOpenCase } from '@insurance/domain/assistance-rules';
import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useSync, type Customer } from '../../api/sync';
import { useFormats } from '../../language/language';
import { LinkRow, RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useAssistanceTexts } from './texts';

type Cases = Customer['recentAssistanceCases'];

export function CaseRows({ cases }: { cases: Cases }) {
  const t = useAssistanceTexts();
  const format = useFormats();
  const navigation = useNavigation();
  if (cases.length === 0) return null;
  return (
    <RowGroup>
      {cases.map(({ id, status, caseNumber, createdAt }) => (
        <LinkRow
          key={id}
          leading={<IconTile glyph={Truck} />}
          onPress={() => navigation.navigate('RoadCase', { id })}
        >
          <Text strong>{t(`status${status}`)}</Text>
          <Text size="small" colour="muted">
            {t('caseNamed', { number: caseNumber })} · {format.recent(createdAt)}
          </Text>
        </LinkRow>
      ))}
    </RowGroup>
  );
}

export const useOpenCases = () =>
  useSync().data?.recentAssistanceCases.filter(({ status }) => isOpenCase(status)) ?? [];
