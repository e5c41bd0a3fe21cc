/** Enough to tell one's own devices apart, such as "Pixel 9, Android". Empty if nothing is known. */
export type DeviceName = () => string;
