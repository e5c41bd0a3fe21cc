import NetInfo from '@react-native-community/netinfo';
import type { WatchNetwork } from './types';

export const watchNetwork: WatchNetwork = (listener) => {
  // Its own probe would ask a Google host. Only `isConnected` is read, and unknown is not offline.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
};
