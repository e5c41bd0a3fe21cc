// expo-screen-capture. Only iOS has the blur; on Android the secure flag hides the app's picture.
import { Platform } from 'react-native';

export const appSwitcher = { showsContent: true };

const on = (platform, showsContent) => async () => {
  if (Platform.OS === platform) appSwitcher.showsContent = showsContent;
  else if (platform === 'ios') throw new Error('This method is not available on android');
};

export const enableAppSwitcherProtectionAsync = on('ios', false);
export const disableAppSwitcherProtectionAsync = on('ios', true);
export const preventScreenCaptureAsync = on('android', false);
export const allowScreenCaptureAsync = on('android', true);
