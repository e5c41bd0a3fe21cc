import type { Hotlines } from '@insurance/domain/hotlines';
import Constants from 'expo-constants';
import type { BuiltInHotlines } from './types';

export const builtInHotlines: BuiltInHotlines = () =>
  Constants.expoConfig?.extra?.hotlines as Hotlines | undefined;
