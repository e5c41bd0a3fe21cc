import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { hideFromAppSwitcher } from '../../device/app-switcher';
import { useLock } from '../../session/lock';

/**
 * Lays `lockScreen` over the app, which stays mounted, so that unlocking returns to where the
 * customer was. Meanwhile the app is out of reach for eyes, fingers, keys and screen readers.
 */
export function LockGate({ lockScreen, children }: PropsWithChildren<{ lockScreen: ReactNode }>) {
  const locked = useLock((lock) => lock.locked);
  // Otherwise it would show for a moment on return, before the lock has shut.
  const mayLockOnReturn = useLock(({ stored, leftAt }) => stored !== null && leftAt !== undefined);
  useEffect(() => hideFromAppSwitcher(), []);
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={locked}
        {...({ inert: locked } as object)}
        style={[styles.app, (locked || mayLockOnReturn) && styles.unseen, locked && shut]}
      >
        {children}
      </View>
      {locked && <View style={StyleSheet.absoluteFill}>{lockScreen}</View>}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, unseen: { opacity: 0 } });

/** Only browsers know `visibility`, as they do `inert`. */
const shut: object = { pointerEvents: 'none', visibility: 'hidden' };
