import type { Scaled } from './types';

/** react-native-web takes CSS lengths, which React Native's types do not know. */
export const scaled: Scaled = (points, mostTimes = 10) =>
  `min(${points / 16}rem, ${points * mostTimes}px)` as unknown as number;
