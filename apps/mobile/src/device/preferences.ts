import AsyncStorage from '@react-native-async-storage/async-storage';

/** Plain storage, the same on every platform. Nothing personal goes in here. */
export const preferences = AsyncStorage;
