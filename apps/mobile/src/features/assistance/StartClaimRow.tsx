import { coordinates } from '@insurance/domain/assistance-rules';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { track } from '../../analytics';
import type { Position } from '../../device/location/types';
import { attempt } from '../../device/result';
import { useVault } from '../../storage/use-vault';
import { LinkRow } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createClaimDraft } from '../claims';
import { useAssistanceTexts } from './texts';

interface Known {
  contractId?: string;
  /** Now, if left out. */
  occurredAt?: string;
  position?: Position;
  address?: string | null;
  description?: string;
}

export function StartClaimRow({ position, address, ...known }: Known) {
  const t = useAssistanceTexts();
  const navigation = useNavigation();
  const { work } = useVault();
  const place = address ?? (position && coordinates(position.lat, position.lng));

  async function start() {
    const draft = await attempt(() => createClaimDraft(work, { ...known, place }));
    // A full device stores no draft, but the claim can still be reported.
    const params =
      draft.status === 'ok' ? { draftId: draft.value } : { contractId: known.contractId };
    if (draft.status === 'ok') track('claim_started');
    navigation.navigate('NewClaim', params);
  }

  return (
    <LinkRow leading={<IconTile glyph={ClipboardList} />} onPress={start}>
      <Text strong>{t('startClaim')}</Text>
      <Text size="small" colour="muted">
        {t('startClaimHint')}
      </Text>
    </LinkRow>
  );
}
