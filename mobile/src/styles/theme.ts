import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { palettes } from './palettes';
import type { Palette } from './palettes';

export type ColorScheme = keyof typeof palettes;

export interface Theme extends Palette {
  colorScheme: ColorScheme;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { ...palettes.light, colorScheme: 'light' },
  dark: { ...palettes.dark, colorScheme: 'dark' },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each colour scheme and returns a hook that selects the active one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };

  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
