import { statementKinds } from '@insurance/domain/profile-rules';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/Button';
import { LinkRow, RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useProfileTexts } from './texts';

function useStatementLinks() {
  const t = useProfileTexts();
  const navigation = useNavigation();
  return statementKinds.map((kind) => ({
    label: t(kind),
    onPress: () => navigation.navigate('Statement', { kind }),
  }));
}

export function StatementRows() {
  return (
    <RowGroup>
      {useStatementLinks().map(({ label, onPress }) => (
        <LinkRow key={label} onPress={onPress}>
          <Text>{label}</Text>
        </LinkRow>
      ))}
    </RowGroup>
  );
}

export function StatementButtons() {
  return (
    <Row wrap style={{ justifyContent: 'center' }}>
      {useStatementLinks().map((link) => (
        <Button key={link.label} kind="quiet" {...link} />
      ))}
    </Row>
  );
}
