import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './tokens';

export type ThemeName = 'light' | 'dark';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return useThemeName() === 'dark' ? darkColors : lightColors;
}

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds a style sheet for each theme once, and returns the hook that selects between them. */
export function createStyles<const T extends Styles>(
  buildStyles: (colors: Colors) => T,
): () => Readonly<T> {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
