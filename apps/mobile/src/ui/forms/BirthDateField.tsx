import { useId, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { scaled } from '../../device/font-scale';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Field, Input, type FieldProps, type NativeInputProps } from './Field';
import { useFormTexts } from './texts';

const parts = [
  { part: 'day', digits: 2, autoComplete: 'bday-day' },
  { part: 'month', digits: 2, autoComplete: 'bday-month' },
  { part: 'year', digits: 4, autoComplete: 'bday-year' },
] as const;

type Typed = Record<(typeof parts)[number]['part'], string>;

const asDay = ({ day, month, year }: Typed) =>
  day || month || year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : '';

/**
 * Three boxes, because a remembered date is typed faster than it is picked, and 03/06 means
 * different days to different people. The value is YYYY-MM-DD and never passes through a time zone.
 */
export function BirthDateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { control, name, label, hint } = props;
  const t = useFormTexts();
  const id = useId();
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const [typed, setTyped] = useState<Typed>({ day: '', month: '', year: '' });

  function change(part: keyof Typed, text: string) {
    const next = { ...typed, [part]: text.replace(/\D/g, '') };
    setTyped(next);
    onChange(asDay(next));
  }

  return (
    <Field id={id} label={label} hint={hint} error={fieldState.error}>
      <Row gap="m" wrap role="group" aria-label={label}>
        {parts.map(({ part, digits, autoComplete }) => (
          <Stack key={part} gap="xs">
            <Text size="small">{t(part)}</Text>
            <Input
              ref={part === 'day' ? ref : undefined}
              fieldId={id}
              aria-label={t(part)}
              invalid={fieldState.invalid}
              inputMode="numeric"
              // React Native translates these web names for each platform, though its types lack them.
              autoComplete={autoComplete as NativeInputProps['autoComplete']}
              maxLength={digits}
              value={typed[part]}
              onChangeText={(text) => change(part, text)}
              onBlur={Object.values(typed).every(Boolean) ? onBlur : undefined}
              style={{ width: scaled(44 + 14 * digits) }}
            />
          </Stack>
        ))}
      </Row>
    </Field>
  );
}
