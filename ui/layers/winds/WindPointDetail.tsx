import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '@/core/geo/coordinates';
import { formatTimestamp } from '@/core/time';
import { formatCompassPoint, formatSpeed } from '@/core/units';
import { computeWindDirection, decodeWindField, sampleWind } from '@/core/winds/windGrid';
import { CALM_SPEED_KMH } from '@/core/winds/windText';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { createStyleHook, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Notice } from '@/ui/common/Notice';
import { Skeleton } from '@/ui/common/Skeleton';
import { StatGrid } from '@/ui/common/StatGrid';

import { WIND_LEVELS } from './levels';
import { useWindsQuery } from './useWindsQuery';

export function WindPointDetail({ coordinates }: { coordinates: Coordinates }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const locale = useLocale();
  const now = useNow();
  const { data: field, errorCode, refetch } = useWindsQuery();
  const wind = useMemo(() => field && sampleWind(decodeWindField(field), coordinates), [field, coordinates]);

  if (!field || !wind) {
    if (!errorCode) return <Skeleton height={130} />;
    return (
      <Notice tone="caution" message="Couldn’t load the winds." action={{ label: 'Try again', onPress: refetch }} />
    );
  }
  const directionDeg = computeWindDirection(wind);
  const isCalm = wind.speedKmh < CALM_SPEED_KMH;
  return (
    <>
      <View accessible style={styles.reading}>
        {!isCalm && (
          <View style={[styles.compass, { transform: [{ rotate: `${directionDeg}deg` }] }]}>
            <ArrowDownIcon size={30} weight="bold" color={colors.accent} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="title">{isCalm ? 'Calm' : formatSpeed(wind.speedKmh, locale)}</AppText>
          {!isCalm && (
            <AppText color="secondaryText">{`From ${formatCompassPoint(directionDeg)} (${Math.round(directionDeg)}°)`}</AppText>
          )}
        </View>
      </View>
      <StatGrid
        stats={[
          { label: 'Level', value: WIND_LEVELS[field.level].label },
          { label: 'Forecast for', value: formatTimestamp(field.validAt, now, locale.uses24HourClock) },
        ]}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  reading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  compass: { padding: 14, borderRadius: RADIUS.pill, backgroundColor: colors.selection },
  texts: { flex: 1 },
}));
