import type { ClaimState } from '@insurance/domain/claim-rules';
import { claimStateNames } from '@insurance/domain/claim-texts';
import { claimStateTones } from '@insurance/tokens';
import { useLanguage } from '../../ui/i18n.ts';
import { Tag } from '../../ui/marks.tsx';

export function ClaimStateTag({ state }: { state: ClaimState }) {
  return <Tag tone={claimStateTones[state]}>{claimStateNames[useLanguage()][state]}</Tag>;
}
