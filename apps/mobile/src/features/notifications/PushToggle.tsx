import { space } from '@insurance/tokens';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { openSystemSettings } from '../../device/contact';
import { onForeground } from '../../device/foreground';
import { push } from '../../device/push';
import { changeSettings, useSettings } from '../../settings/settings';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Toggle } from '../../ui/Toggle';
import { useToggleTexts } from './toggle-texts';

export function PushToggle() {
  const t = useToggleTexts();
  const isOn = useSettings((settings) => settings.push);
  const [isDenied, setDenied] = useState(false);
  const ask = () => push.askPermission().then(({ status }) => setDenied(status === 'denied'));
  // The customer may be back from allowing them in the system's settings.
  useEffect(() => (isDenied ? onForeground(() => void ask()) : undefined), [isDenied]);

  async function change(on: boolean) {
    changeSettings({ push: on });
    if (on) await ask();
  }

  return (
    <>
      <Toggle label={t('label')} hint={t('hint')} value={isOn} onChange={change} />
      {isOn && isDenied && (
        <View style={{ padding: space.l, paddingTop: 0 }}>
          <Notice tone="warning" text={t('denied')}>
            <Button kind="secondary" label={t('openSettings')} onPress={openSystemSettings} />
          </Notice>
        </View>
      )}
    </>
  );
}
