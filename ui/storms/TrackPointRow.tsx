import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackPoint } from '@/core/api/generated';
import { describeIntensity, formatStormPosition, formatStormPressure, formatStormWind } from '@/core/storms/stormText';
import { useLocale } from '@/state/locale';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';

import { IntensityBadge } from './IntensityBadge';

export function TrackPointRow({ point, timeText }: { point: TrackPoint; timeText: string }): ReactNode {
  const { isLargeText } = useTheme();
  const windText = formatStormWind(point.windKt, useLocale());
  const positionText = formatStormPosition(point);
  const pressureText = point.pressureMb === null ? undefined : formatStormPressure(point.pressureMb);
  const label = [timeText, describeIntensity(point), windText, pressureText, positionText].filter(Boolean).join(', ');
  return (
    <View accessible aria-label={label} style={styles.row}>
      <IntensityBadge intensity={point} size={30} />
      <View style={[styles.columns, isLargeText && styles.stacked]}>
        <View>
          <AppText variant="row">{timeText}</AppText>
          <AppText variant="caption" color="secondaryText">
            {positionText}
          </AppText>
        </View>
        <View style={!isLargeText && styles.values}>
          <AppText variant="row">{windText}</AppText>
          {pressureText && (
            <AppText variant="caption" color="secondaryText">
              {pressureText}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  stacked: { flexDirection: 'column' },
  values: { alignItems: 'flex-end', justifyContent: 'center' },
});
