import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { describe, expect, test } from 'vitest';
import { minimumTextContrast, palettes, tones } from './index.ts';

extend([a11y]);

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  const grounds = ['background', 'surface', 'pressed'];
  const textPairs = [
    ...['text', 'muted', 'brand', 'dangerText'].flatMap((ink) => grounds.map((on) => [ink, on])),
    ...tones.map((tone) => [`${tone}Text`, `${tone}Fill`]),
    ['onBrand', 'brand'],
  ];

  test.each(textPairs)('%s is readable on %s', (ink, ground) => {
    expect(colord(palette[ink]).contrast(palette[ground])).toBeGreaterThanOrEqual(
      minimumTextContrast,
    );
  });

  test.each(['background', 'surface'])('an input stands out from the %s', (ground) => {
    expect(colord(palette.inputBorder).contrast(palette[ground])).toBeGreaterThanOrEqual(3);
  });
});
