import { claimRules } from '@insurance/domain/claim-rules';
import { wallClockAt } from '@insurance/domain/wall-clock';
import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { DayField, TimeField } from '../../../ui/forms/DateFields';
import { TextField } from '../../../ui/forms/TextField';
import { useForm } from '../../../ui/forms/use-form';
import { eventAnswers, eventForm } from './answers';
import { useStepForm, type StepProps } from './step';
import { useWizardTexts } from './texts';

export function EventStep(props: StepProps) {
  const { draft, setting, next } = props;
  const t = useWizardTexts();
  const [today] = useState(() => wallClockAt(new Date()).day);
  const saved = eventAnswers(draft);
  const form = useForm(eventForm(setting), saved, () => {
    next();
    return Promise.resolve([]);
  });
  useStepForm(form, saved, props);
  const { control } = form;

  return (
    <>
      <DayField control={control} name="day" label={t('day')} max={today} />
      <TimeField control={control} name="time" label={t('time')} hint={t('timeHint')} />
      <TextField control={control} name="place" label={t('place')} hint={t('placeHint')} />
      <TextField
        control={control}
        name="description"
        kind="longText"
        label={t('description')}
        hint={t('descriptionHint', { count: claimRules.descriptionMinLength })}
      />
      <Button label={t('next')} onPress={form.submit} />
    </>
  );
}
