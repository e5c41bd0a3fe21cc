import { useEffect, useEffectEvent } from 'react';
import { useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useForm } from '../../../ui/forms/use-form';

export interface StepProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  next: { label: string; go: () => void };
}

/** A step's form. Each keystroke is stored as typed, and the schema only guards the way on. */
export function useStepForm<Input extends FieldValues, Value extends Input, Output>(
  schema: z.ZodType<Output, Input>,
  { value, onChange, next }: StepProps<Value>,
) {
  const form = useForm(schema, value as unknown as DefaultValues<Input>, () => {
    next.go();
    return Promise.resolve([]);
  });
  const typed = useWatch({ control: form.control });
  const store = useEffectEvent(onChange);
  useEffect(() => store(typed as Value), [typed]);
  return form;
}
