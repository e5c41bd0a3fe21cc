/** Reports when the device joins or leaves a network. Whether the API answers is another matter. */
export type WatchNetwork = (listener: (connected: boolean) => void) => () => void;
