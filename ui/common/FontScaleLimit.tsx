import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { buildTheme, ThemeContext, useTheme } from '@/theme';

/** Limits the text size of `children` where space is fixed, as in a panel over the map. */
export function FontScaleLimit({ maxScale, children }: PropsWithChildren<{ maxScale: number }>): ReactNode {
  const { scheme, fontScale } = useTheme();
  const theme = useMemo(() => buildTheme(scheme, Math.min(fontScale, maxScale)), [scheme, fontScale, maxScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
