import type { ComponentType, Ref } from 'react';
import type { TextStyle } from 'react-native';

export interface DateInputProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:MM as on a wall clock, so no time zone can shift it. Empty for none. */
  value: string;
  onChange: (value: string) => void;
  onBlur: () => void;
  /** The first and the last day on offer. A browser still lets others be typed. */
  min?: string;
  max?: string;
  label: string;
  /** The value in words, or an invitation to choose one. */
  shown: string;
  language: string;
  /** The ids of its hint and error. */
  describedBy: string;
  invalid: boolean;
  style: TextStyle;
  accent: string;
  ref?: Ref<{ focus: () => void }>;
}

export type DateInputComponent = ComponentType<DateInputProps>;
