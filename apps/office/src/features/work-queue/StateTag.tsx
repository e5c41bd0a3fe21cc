import type { WorkState } from '@insurance/domain/work-items';
import type { Tone } from '@insurance/tokens';
import { Tag } from '../../ui/marks.tsx';
import { useTexts } from './texts.ts';

const tones: Record<WorkState, Tone> = {
  NEEDS_ACTION: 'warning',
  WAITING: 'info',
  DONE: 'success',
};

export function StateTag({ state }: { state: WorkState }) {
  const t = useTexts();
  return <Tag tone={tones[state]}>{t(state)}</Tag>;
}
