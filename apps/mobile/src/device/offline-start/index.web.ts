import { attempt } from '../result';
import type { PrepareOfflineStart } from './types';

/** Called again, it repeats an installation that the network cut short. */
export const prepareOfflineStart: PrepareOfflineStart = () =>
  attempt(() => navigator.serviceWorker.register('/service-worker.js'));
