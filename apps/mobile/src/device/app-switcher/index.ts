import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { attempt } from '../result';
import type { HideFromAppSwitcher } from './types';

// The system takes its picture before JavaScript can draw a cover. iOS blurs natively; Android has
// only the secure flag, which also forbids screenshots.
export const hideFromAppSwitcher: HideFromAppSwitcher = () => {
  if (Platform.OS === 'ios') {
    void attempt(() => ScreenCapture.enableAppSwitcherProtectionAsync(1));
    return () => void attempt(() => ScreenCapture.disableAppSwitcherProtectionAsync());
  }
  void attempt(() => ScreenCapture.preventScreenCaptureAsync());
  return () => void attempt(() => ScreenCapture.allowScreenCaptureAsync());
};
