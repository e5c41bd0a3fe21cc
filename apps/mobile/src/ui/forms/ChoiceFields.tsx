import { useId } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { RowGroup } from '../Card';
import { Choice, RadioGroup, type RadioGroupProps } from '../Choice';
import { Field, type FieldProps } from './Field';

export function CheckboxField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { control, name, ...words } = props;
  const { value, onChange } = useController({ control, name }).field;
  return (
    <RowGroup>
      <Choice role="checkbox" checked={value} onPress={() => onChange(!value)} {...words} />
    </RowGroup>
  );
}

export function RadioField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Pick<RadioGroupProps<string>, 'options'>,
) {
  const { control, name, label, hint, options } = props;
  const id = useId();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field id={id} label={label} hint={hint} error={fieldState.error}>
      <RadioGroup<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
