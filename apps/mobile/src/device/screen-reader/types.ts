import type { HostInstance } from 'react-native';

export interface ScreenReader {
  /** Moves the reading position, as to the heading of a screen that has just opened. */
  focus(element: HostInstance): void;
  /** For text with the role `alert` or `status`, which only browsers read out by themselves. */
  announce(text: string): void;
  setLanguage(language: string): void;
}
