import { palettes, type Palette, type Tone } from '@insurance/tokens';
import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export const PaletteContext = createContext<Palette>(palettes.light);
export const usePalette = () => use(PaletteContext);

export const toneColours = (palette: Palette, tone: Tone) => ({
  fill: palette[`${tone}Fill`],
  ink: `${tone}Text` as const,
});

/** Gives a hook for styles that depend on the palette. They are built once for each. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (palette: Palette) => Styles,
) {
  const built = new WeakMap<Palette, Styles>();
  function stylesFor(palette: Palette) {
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  }
  return function useStyles() {
    return stylesFor(usePalette());
  };
}
