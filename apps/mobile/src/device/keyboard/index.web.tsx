import { Fragment } from 'react';
import { ScrollView } from 'react-native';
import type { KeyboardParts } from './types';

/** The browser resizes the page for its keyboard. */
export const keyboard: KeyboardParts = {
  Provider: Fragment,
  // Focusable, so that a page without controls can still be scrolled by keys.
  ScrollView: (props) => <ScrollView tabIndex={0} {...props} />,
  AvoidingView: Fragment,
};
