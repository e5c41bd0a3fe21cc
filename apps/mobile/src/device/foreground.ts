import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState !== 'background';

/** Calls back each time the app returns to the front. Gives the function that stops it. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Not for `inactive`, which a system dialog or a glance at the notifications causes. */
export function onBackground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener();
  });
  return () => subscription.remove();
}

/** Calls back once: now, or when the app comes to the front. Gives the function that cancels it. */
export function whenInForeground(listener: () => void) {
  if (isInForeground()) {
    listener();
    return undefined;
  }
  const stop = onForeground(() => {
    stop();
    listener();
  });
  return stop;
}
