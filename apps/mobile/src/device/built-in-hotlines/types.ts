import type { Hotlines } from '@insurance/domain/hotlines';

/** The numbers that this build was given, if any. */
export type BuiltInHotlines = () => Hotlines | undefined;
