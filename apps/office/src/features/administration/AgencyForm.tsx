import { agencyForm, weekdays } from '@insurance/domain/staff-forms';
import { Button, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { write } from '../../api/client.ts';
import { useFormats } from '../../ui/i18n.ts';
import { Notice } from '../../ui/marks.tsx';
import { Aside } from '../../ui/Page.tsx';
import { useForm } from '../../ui/use-form.ts';
import { addAgencyMutation, changeAgencyMutation, outcomeOf, type Agency } from './queries.ts';
import { useTexts } from './texts.ts';

const details = ['number', 'name', 'phone', 'email', 'street', 'postcode', 'city'] as const;
type Details = Record<(typeof details)[number], string>;
type Values = Details & Record<`hours.${number}`, string>;

const hoursField = (weekday: number) => `hours.${weekday - 1}` as const;

const valuesOf = (agency?: Agency) =>
  Object.fromEntries([
    ...details.map((name) => [name, agency?.[name] ?? '']),
    ...weekdays.map((day) => [hoursField(day), agency?.hours[day - 1] ?? '']),
  ]) as Values;

const inputOf = (values: Values) => ({
  ...(Object.fromEntries(details.map((name) => [name, values[name]])) as Details),
  hours: weekdays.map((day) => values[hoursField(day)] ?? ''),
});

interface AgencyFormProps {
  /** Left out to add one. */
  agency?: Agency;
  country: string;
  onDone: () => void;
}

export function AgencyForm({ agency, country, onDone }: AgencyFormProps) {
  const t = useTexts();
  const format = useFormats();
  const form = useForm({
    initial: valuesOf(agency),
    check: (values) => agencyForm(country).safeParse(inputOf(values)),
    send: (values) =>
      outcomeOf(
        write(agency ? changeAgencyMutation : addAgencyMutation, { input: inputOf(values) }),
      ),
    onDone,
    explain: ({ path }) => (path[0] === 'hours' ? t('hoursInvalid') : undefined),
  });
  const input = (name: keyof Details, more?: { type: string }) => (
    <TextInput {...form.field(name)} label={t(name)} autoComplete="off" {...more} />
  );

  return (
    <form {...form.props}>
      <Stack gap="sm">
        {!agency && input('number')}
        {input('name')}
        {input('phone', { type: 'tel' })}
        {input('email', { type: 'email' })}
        {input('street')}
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
          {input('postcode')}
          {input('city')}
        </SimpleGrid>
        <div>
          <h3>{t('hours')}</h3>
          <Aside>{t('hoursHint')}</Aside>
        </div>
        {weekdays.map((day) => (
          <TextInput
            key={day}
            {...form.field(hoursField(day))}
            aria-label={`${t('hours')}, ${format.weekday(day)}`}
            leftSection={format.weekday(day)}
            leftSectionWidth="3.25rem"
            leftSectionProps={{ style: { color: 'var(--muted)' } }}
            autoComplete="off"
          />
        ))}
        {form.trouble && <Notice tone="danger">{form.trouble}</Notice>}
        <Button type="submit" loading={form.pending}>
          {t(agency ? 'save' : 'add')}
        </Button>
      </Stack>
    </form>
  );
}
