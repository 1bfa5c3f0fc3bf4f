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

/** Returns a hook for the current colour scheme's style sheet, which is built on first use. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme): Styles =>
    (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(COLORS[scheme])));
  return function useStyles() {
    return getStyles(useTheme().scheme);
  };
}
