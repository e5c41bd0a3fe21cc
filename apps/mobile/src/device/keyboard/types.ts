import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface KeyboardParts {
  Provider: ComponentType<PropsWithChildren>;
  /** Keeps the focused field, and what follows it, above the keyboard. */
  ScrollView: ComponentType<ScrollViewProps>;
  /** Fills its parent and shrinks by the keyboard's height. */
  AvoidingView: ComponentType<PropsWithChildren>;
}
