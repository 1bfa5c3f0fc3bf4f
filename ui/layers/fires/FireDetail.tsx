import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatContainment, formatFireSize } from '@/core/fires/fireText';
import { FIRES_SOURCE } from '@/core/fires/source';
import { formatAge } from '@/core/time';
import { formatInteger } from '@/core/units';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { useSourceQuery } from '@/state/useSourceQuery';
import { createStyleHook, RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Notice } from '@/ui/common/Notice';
import { StatGrid } from '@/ui/common/StatGrid';
import { useDistanceStats } from '@/ui/layers/common/useDistanceStats';
import type { FeatureDetailProps } from '@/ui/layers/layerDefinition';

export function FireDetail({ featureId }: FeatureDetailProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const now = useNow();
  const fire = useSourceQuery(FIRES_SOURCE, undefined).data?.fires.find(({ id }) => id === featureId);
  const distanceStats = useDistanceStats(fire);
  if (!fire) return <Notice message="This fire is no longer listed." />;

  const { acres, containedPct, discoveredAt, cause, personnelCount, updatedAt } = fire;
  return (
    <>
      <View style={styles.containment}>
        <AppText variant="value">{formatContainment(containedPct)}</AppText>
        {containedPct !== null && (
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${containedPct}%` }]} />
          </View>
        )}
      </View>
      <StatGrid
        stats={[
          { label: 'Size', value: formatFireSize(acres, locale) },
          ...distanceStats,
          ...(discoveredAt ? [{ label: 'Discovered', value: formatAge(discoveredAt, now) }] : []),
          { label: 'Last report', value: formatAge(updatedAt, now) },
          ...(cause ? [{ label: 'Cause', value: cause }] : []),
          ...(personnelCount ? [{ label: 'Personnel', value: formatInteger(personnelCount) }] : []),
        ]}
      />
      <AppText variant="caption" color="secondaryText">
        From the National Interagency Fire Center. The marker shows where the fire started, not how far it has spread.
        Follow local evacuation orders.
      </AppText>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  containment: { gap: 8, paddingVertical: 4 },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.controlTrack },
  progress: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.success },
}));
