import type { Day } from '@insurance/domain/calendar';
import { periodForm } from '@insurance/domain/cover-forms';
import { hasTag, latestStart } from '@insurance/domain/cover-rules';
import { Card } from '../../ui/Card';
import { RadioField } from '../../ui/forms/ChoiceFields';
import { DayField } from '../../ui/forms/DateFields';
import { Submit } from '../../ui/forms/Submit';
import { TextField } from '../../ui/forms/TextField';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Coverage } from '../contracts';
import { LivePrice, Overlap } from './LivePrice';
import type { Offer } from './operations';
import { useCoverTexts } from './texts';
import type { useDetailsForm } from './use-details-form';

type Form = ReturnType<typeof useDetailsForm>;

function VehicleFields({ form: { control, has } }: { form: Form }) {
  const t = useCoverTexts();
  const options = [
    { value: 'tag', label: t('hasTag') },
    { value: 'none', label: t('needsTag'), hint: t('needsTagHint') },
  ];
  return (
    <>
      <RadioField control={control} name="has" label={t('vehicle')} options={options} />
      {has === 'tag' ? (
        <TextField
          control={control}
          name="tag"
          kind="reference"
          label={t('tag')}
          hint={t('tagHint')}
        />
      ) : (
        <>
          <TextField control={control} name="vehicleMake" label={t('vehicleMake')} />
          <TextField
            control={control}
            name="vehicleNumber"
            kind="reference"
            label={t('vehicleNumber')}
            hint={t('vehicleNumberHint')}
          />
        </>
      )}
    </>
  );
}

export function DetailsStep({ offer, form, today }: { offer: Offer; form: Form; today: Day }) {
  const t = useCoverTexts();
  const { product } = offer;
  const { control, start, end } = form;
  const period = periodForm(product, today).safeParse({ start, end }).data;
  return (
    <>
      <DayField
        control={control}
        name="start"
        label={t('start')}
        min={today}
        max={latestStart(today)}
      />
      {hasTag(product) ? (
        <VehicleFields form={form} />
      ) : (
        // It has no last day on offer: a message explains the limit, which a grey day would not.
        <DayField
          control={control}
          name="end"
          label={t('end')}
          hint={t('endHint')}
          min={start || today}
        />
      )}
      <Card>
        <Stack aria-live="polite">
          {period ? (
            <LivePrice product={product} {...period} />
          ) : (
            <Text colour="muted">{t('pricePending')}</Text>
          )}
        </Stack>
      </Card>
      {period && <Overlap product={product} {...period} />}
      <Submit form={form} label={t('continue')} />
      <Coverage lines={offer.coverage} />
    </>
  );
}
