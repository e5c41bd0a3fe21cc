import type { Scaled } from './types';

/** A phone scales all text by itself, up to a text's `maxFontSizeMultiplier`. */
export const scaled: Scaled = (points) => points;
