import { BackHandler, Platform } from 'react-native';

/** Keeps Android's Back from the screens underneath. Gives the function that stops it. */
export function leaveAppOnBack() {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}
