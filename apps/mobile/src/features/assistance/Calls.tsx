import { emergencyNumber } from '@insurance/domain/hotlines';
import Siren from 'lucide-react-native/icons/siren';
import { track } from '../../analytics';
import { useHotlines } from '../../api/hotlines';
import { CallAction } from '../../ui/LargeAction';
import { Text } from '../../ui/Text';
import { useAssistanceTexts } from './texts';

export function EmergencyCall() {
  const t = useAssistanceTexts();
  return (
    <CallAction
      kind="emergency"
      glyph={Siren}
      phone={emergencyNumber}
      label={t('hurt')}
      hint={t('callEmergency', { phone: emergencyNumber })}
    />
  );
}

export function AssistanceCall({ kind }: { kind: 'primary' | 'secondary' }) {
  const t = useAssistanceTexts();
  const phone = useHotlines().assistance;
  if (!phone) return <Text colour="muted">{t('noHotline')}</Text>;
  return (
    <CallAction
      kind={kind}
      phone={phone}
      label={t('call')}
      hint={t('callHint', { phone })}
      onCall={() => track('assistance_called')}
    />
  );
}
