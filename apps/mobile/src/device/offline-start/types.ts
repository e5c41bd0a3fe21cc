/** Sees to it that the app itself can be started without a network. */
export type PrepareOfflineStart = () => Promise<unknown>;
