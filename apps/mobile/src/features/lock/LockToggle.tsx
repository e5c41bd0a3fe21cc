import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { biometrics } from '../../device/biometrics';
import { onForeground } from '../../device/foreground';
import { useLock } from '../../session/lock';
import { disableLock } from '../../session/session';
import { useVault } from '../../storage/use-vault';
import { RowGroup } from '../../ui/Card';
import { Toggle } from '../../ui/Toggle';
import { useLockTexts } from './texts';

/** Offered on the customer's own device, if that has biometrics enrolled. */
export function LockToggle() {
  const t = useLockTexts();
  const navigation = useNavigation();
  const isOwnDevice = useVault().lasting;
  const isOn = useLock(({ stored }) => Boolean(stored?.handle));
  const [isEnrolled, setEnrolled] = useState(false);
  useEffect(() => {
    const look = () => void biometrics.available().then(setEnrolled);
    look();
    return onForeground(look);
  }, []);

  if (!isOn && !(isOwnDevice && isEnrolled)) return null;
  return (
    <RowGroup>
      <Toggle
        label={t('toggle')}
        hint={t('toggleHint')}
        value={isOn}
        onChange={(on) => (on ? navigation.navigate('EnableLock') : disableLock())}
      />
    </RowGroup>
  );
}
