import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Button } from '../../ui/Button';
import { takesClaims, type Contract } from './claim';
import { useClaimTexts } from './texts';

export function ReportClaimButton({ contract }: { contract: Contract }) {
  const t = useClaimTexts();
  const navigation = useNavigation();
  if (!takesClaims(contract)) return null;
  const report = () => navigation.navigate('NewClaim', { contractId: contract.id });
  return <Button glyph={ClipboardList} label={t('report')} onPress={report} />;
}
