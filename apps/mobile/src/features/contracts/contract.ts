import type { ContractKind } from '@insurance/domain/contracts';
import Bandage from 'lucide-react-native/icons/bandage';
import Car from 'lucide-react-native/icons/car';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Sprout from 'lucide-react-native/icons/sprout';
import Timer from 'lucide-react-native/icons/timer';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { Customer } from '../../api/sync';
import type { Glyph } from '../../ui/Icon';
import { useContractTerms } from './texts';

export type Contract = Customer['contracts'][number];

export const kindGlyphs: Record<ContractKind, Glyph> = {
  MOTOR: Car,
  HOME: House,
  HEALTH: HeartPulse,
  LEGAL: Scale,
  LIABILITY: Umbrella,
  LIFE: Sprout,
  SHORT_TERM: Timer,
  ACCIDENT: Bandage,
  OTHER: Shield,
};

/** Many portfolios name no product; the kind of insurance then stands in. */
export function useContractName() {
  const terms = useContractTerms();
  return ({ product, kind }: Contract) => product ?? terms.kind[kind];
}
