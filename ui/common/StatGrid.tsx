import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS, useTheme } from '@/theme';

import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: string;
}

/** Labelled values in two columns, for cards and sheets. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={[styles.stat, isLargeText && styles.wideStat]}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="row">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stat: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.inset,
  },
  wideStat: { flexBasis: '100%' },
}));
