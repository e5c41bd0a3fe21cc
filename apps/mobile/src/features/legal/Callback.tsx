import { useFormats } from '../../language/language';
import { Text } from '../../ui/Text';
import { useLegalTexts } from './texts';

/** When the lawyer will call, and on which number. */
export function Callback({ phone, at }: { phone: string; at: string | null }) {
  const t = useLegalTexts();
  const format = useFormats();
  return (
    <Text colour="muted">
      {at
        ? t('callbackAt', { phone, day: format.dayOf(at), time: format.timeOf(at) })
        : t('callbackSoon', { phone })}
    </Text>
  );
}
