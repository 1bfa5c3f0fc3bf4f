import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';

const LARGE_TEXT_FONT_SCALE = 1.3;

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  fontScale: number;
  /** Rows stack their contents when this is true. */
  isLargeText: boolean;
}

export function buildTheme(scheme: ColorScheme, fontScale: number): Theme {
  return { scheme, colors: COLORS[scheme], fontScale, isLargeText: fontScale > LARGE_TEXT_FONT_SCALE };
}

export const ThemeContext = createContext(buildTheme('light', 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each colour scheme and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
