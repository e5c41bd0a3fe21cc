import type { BuiltInHotlines } from './types';

/** One browser build serves every insurer, and a browser that runs it has reached the server. */
export const builtInHotlines: BuiltInHotlines = () => undefined;
