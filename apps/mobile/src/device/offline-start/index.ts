import type { PrepareOfflineStart } from './types';

/** An installed app has its code with it. */
export const prepareOfflineStart: PrepareOfflineStart = () => Promise.resolve();
