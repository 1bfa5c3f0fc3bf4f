import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { classifyMagnitude, formatMagnitude, formatQuakeDepth } from '@/core/quakes/quakeText';
import { formatAge, formatTimestamp } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Notice } from '@/ui/common/Notice';
import { StatGrid } from '@/ui/common/StatGrid';
import { useDistanceStats } from '@/ui/layers/common/useDistanceStats';
import type { FeatureDetailProps } from '@/ui/layers/layerDefinition';

import { getAgeColor, QUAKE_LABEL_COLOR } from './quakeStyles';
import { useQuakes } from './useQuakes';

export function QuakeDetail({ featureId }: FeatureDetailProps): ReactNode {
  const { isLargeText } = useTheme();
  const locale = useLocale();
  const now = useNow();
  const { recentQuakes, olderQuakes } = useQuakes();
  const quake = recentQuakes.concat(olderQuakes).find(({ id }) => id === featureId);
  const distanceStats = useDistanceStats(quake);
  if (!quake) return <Notice message="This report is no longer listed." />;

  const { name, effect } = classifyMagnitude(quake.mag);
  return (
    <>
      <View accessible style={isLargeText ? styles.stackedSummary : styles.summary}>
        <View style={[styles.badge, { backgroundColor: getAgeColor(now - Date.parse(quake.time)) }]}>
          <AppText variant="title" style={styles.magnitude}>
            {formatMagnitude(quake.mag)}
          </AppText>
        </View>
        <View style={!isLargeText && styles.description}>
          <AppText variant="row">{name}</AppText>
          <AppText color="secondaryText">{effect}</AppText>
        </View>
      </View>
      <StatGrid
        stats={[
          { label: 'When', value: formatAge(quake.time, now) },
          { label: 'Your time', value: formatTimestamp(quake.time, now, locale.uses24HourClock) },
          { label: 'Depth', value: formatQuakeDepth(quake.depthKm, locale) },
          ...distanceStats,
        ]}
      />
      <AppText variant="caption" color="secondaryText">
        From the US Geological Survey. Early reports are often revised.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  stackedSummary: { gap: 8 },
  badge: { width: 72, height: 72, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  magnitude: { color: QUAKE_LABEL_COLOR },
  description: { flex: 1 },
});
