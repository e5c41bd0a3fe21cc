import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState !== 'background';

/** Calls back each time the app returns to the front. Gives the function that stops it. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
