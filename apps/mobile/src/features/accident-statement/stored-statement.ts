import { useDraft } from '../../storage/use-draft';
import type { Statement } from './statement';

export const steps = [
  'scene',
  'partyA',
  'accountA',
  'partyB',
  'accountB',
  'sketch',
  'review',
] as const;
export type Step = (typeof steps)[number];

export interface Progress {
  statement: Statement;
  step: Step;
  /** The review has been reached, so a step that is opened from there leads back to it. */
  reviewed: boolean;
}

/** The one statement on this device. It stays until the customer deletes it. */
export const useStoredStatement = () => useDraft<Progress>('accident-statement');
