import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useSync } from '../../api/sync';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { List } from '../../ui/List';
import { Frame, TabTitle } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { ContractRow } from './ContractRow';
import { useContractTexts } from './texts';

export function NoContract({ title }: { title: string }) {
  const t = useContractTexts();
  const navigation = useNavigation();
  return (
    <EmptyState glyph={FileText} title={title} body={t('noneBody')}>
      <Button label={t('askAgency')} onPress={() => navigation.navigate('NewMessage')} />
    </EmptyState>
  );
}

export function ContractsScreen() {
  const t = useContractTexts();
  const sync = useSync();
  return (
    <Frame inTabs>
      <List
        query={sync}
        items={sync.data?.contracts ?? []}
        header={<TabTitle title={t('contracts')} />}
        renderItem={(contract) => (
          <RowGroup>
            <ContractRow contract={contract} />
          </RowGroup>
        )}
        empty={<NoContract title={t('none')} />}
      />
    </Frame>
  );
}
