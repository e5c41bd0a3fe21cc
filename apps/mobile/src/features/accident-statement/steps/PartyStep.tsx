import { Button } from '../../../ui/Button';
import { CheckboxField } from '../../../ui/forms/ChoiceFields';
import { TextField } from '../../../ui/forms/TextField';
import { Notice } from '../../../ui/Notice';
import { partyForm } from '../forms';
import { useStatementTexts } from '../screen-texts';
import type { Party, Side } from '../statement';
import { useFormWords } from '../texts';
import { useStepForm, type StepProps } from './step';

export function PartyStep(props: StepProps<Party> & { side: Side }) {
  const t = useStatementTexts();
  const words = useFormWords();
  const { control, submit } = useStepForm(partyForm, props);
  const field = (name: keyof Party) => ({ control, name, label: words(name) });
  return (
    <>
      {props.side === 'B' && <Notice tone="info" text={t('handOver')} />}
      <TextField {...field('holderName')} />
      <TextField {...field('holderAddress')} optional />
      <TextField {...field('holderContact')} optional />
      <TextField {...field('plate')} kind="reference" />
      <TextField {...field('vehicle')} optional />
      <TextField {...field('insurer')} optional />
      <TextField {...field('policyNumber')} kind="reference" optional />
      <CheckboxField {...field('holderDrove')} />
      {!props.value.holderDrove && (
        <>
          <TextField {...field('driverName')} />
          <TextField {...field('driverAddress')} optional />
        </>
      )}
      <TextField {...field('licence')} kind="reference" optional />
      <Button label={props.next.label} onPress={submit} />
    </>
  );
}
