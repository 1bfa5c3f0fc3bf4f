import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { MAP_STYLE } from '@/core/preferences';
import { buildTheme, ThemeContext } from '@/theme';

import { useServices } from './services';
import { useStoredValue } from './useStoredValue';

/** The map style sets the whole app's colours, since the panels float over the map. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [mapStyle] = useStoredValue(MAP_STYLE);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mapStyle === 'system' ? systemScheme : mapStyle;
  // React Native reports a new text size as a change of window dimensions.
  useWindowDimensions();
  const fontScale = useServices().getFontScale();
  const theme = useMemo(() => buildTheme(scheme, fontScale), [scheme, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
