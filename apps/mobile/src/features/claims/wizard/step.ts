import { useEffect, useEffectEvent } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import type { ClaimDraft } from '../drafts';
import type { Setting } from './answers';

export interface StepProps {
  draft: ClaimDraft;
  setting: Setting;
  change: (part: Partial<ClaimDraft>) => void;
  next: () => void;
  /** The customer was sent here to mend something, so the step shows its faults at once. */
  mending: boolean;
}

/** Saves each change of a step's form in the draft. Merely looking at a step saves nothing. */
export function useStepForm<Values extends FieldValues & Partial<ClaimDraft>, Output>(
  form: { control: Control<Values, unknown, Output>; submit: () => void },
  saved: Values,
  { change, mending }: Pick<StepProps, 'change' | 'mending'>,
) {
  const typed = useWatch({ control: form.control }) as Values;
  const save = useEffectEvent((values: Values) => {
    if (Object.keys(saved).some((name) => values[name] !== saved[name])) change(values);
  });
  useEffect(() => save(typed), [typed]);

  const showFaults = useEffectEvent(() => mending && form.submit());
  useEffect(() => void showFaults(), []);
  return typed;
}
