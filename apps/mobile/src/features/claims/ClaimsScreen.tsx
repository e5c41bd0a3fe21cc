import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Button } from '../../ui/Button';
import { TabScreen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { useClaimTexts } from './texts';

export function ClaimsScreen() {
  const t = useClaimTexts();
  const navigation = useNavigation();
  return (
    <TabScreen title={t('claims')}>
      <EmptyState glyph={ClipboardList} title={t('title')} body={t('body')}>
        <Button label={t('write')} onPress={() => navigation.navigate('NewMessage')} />
      </EmptyState>
    </TabScreen>
  );
}
