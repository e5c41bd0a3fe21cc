import type { Control, Path } from 'react-hook-form';
import { secrets } from '../../device/secrets';
import { CheckboxField } from '../../ui/forms/ChoiceFields';
import { useAccessTexts } from './texts';

export function OwnDeviceField<Values extends { rememberDevice?: boolean | null }, Output>(props: {
  control: Control<Values, unknown, Output>;
}) {
  const t = useAccessTexts();
  if (!secrets.mayBeShared) return null;
  return (
    <CheckboxField
      control={props.control}
      name={'rememberDevice' as Path<Values>}
      label={t('ownDevice')}
      hint={t('ownDeviceHint')}
    />
  );
}
