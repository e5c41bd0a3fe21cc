import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from './types';

export const screenReader: ScreenReader = {
  focus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
  // A phone's screen reader follows the system's language.
  setLanguage: () => undefined,
};
