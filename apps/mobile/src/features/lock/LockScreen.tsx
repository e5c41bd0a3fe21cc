import { space } from '@insurance/tokens';
import { useFocusEffect } from '@react-navigation/native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useInsurer } from '../../api/insurer';
import { leaveAppOnBack } from '../../device/back-button';
import { whenInForeground } from '../../device/foreground';
import type { ScreenProps } from '../../routes';
import { scanToUnlock, useLock } from '../../session/lock';
import { Button } from '../../ui/Button';
import { Mark } from '../../ui/Mark';
import { Notice } from '../../ui/Notice';
import { Frame, ScreenTitle, Scroll } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { EmergencyHelp } from '../assistance';
import { useLockTexts } from './texts';

export function LockScreen({ navigation }: ScreenProps<'Lock'>) {
  const t = useLockTexts();
  const insurer = useInsurer();
  const canScan = useLock(({ stored }) => stored?.handle !== null);
  const [failed, setFailed] = useState(false);

  async function scan() {
    setFailed(false);
    setFailed(!(await scanToUnlock(t('prompt'))));
  }
  // Only once: the prompt itself takes the app out of the foreground and back.
  const scanAtFirst = useEffectEvent(() => void scan());
  useEffect(() => whenInForeground(() => scanAtFirst()), []);
  useFocusEffect(useCallback(() => leaveAppOnBack(), []));

  return (
    <Frame>
      <Scroll>
        <Stack gap="l" style={styles.head}>
          <Mark size={64} />
          <Text strong centred colour="brand">
            {insurer?.name}
          </Text>
          <ScreenTitle size="title" centred>
            {t('locked')}
          </ScreenTitle>
          {canScan && (
            <Text centred colour="muted">
              {t('lockedBody')}
            </Text>
          )}
        </Stack>
        <Stack gap="m">
          {!canScan && <Notice tone="warning" text={t('changed')} />}
          {canScan && failed && <Notice tone="warning" text={t('notRecognised')} />}
          {canScan && <Button glyph={FingerprintPattern} label={t('scan')} onPress={scan} />}
          <Button
            kind={canScan ? 'secondary' : 'primary'}
            label={t('usePassword')}
            onPress={() => navigation.navigate('Unlock')}
          />
        </Stack>
        <EmergencyHelp />
      </Scroll>
    </Frame>
  );
}

const styles = StyleSheet.create({
  head: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.xl },
});
