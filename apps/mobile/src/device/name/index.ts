import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import type { DeviceName } from './types';

// Not the name that its owner gave it, which is personal. Android's `osName` can be a build id.
export const deviceName: DeviceName = () =>
  [modelName, Platform.OS === 'ios' ? 'iOS' : 'Android'].filter(Boolean).join(', ');
