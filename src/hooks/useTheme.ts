import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../constants/theme';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const usePalette = (): Palette => PALETTES[useScheme()];

/** Builds a style sheet once for light and once for dark, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}
