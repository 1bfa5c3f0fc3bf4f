import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForecastMinute } from '@/core/api/generated';
import { buildMinuteBars, INTENSITY_BANDS } from '@/core/forecast/minuteBars';
import { applyOpacity } from '@/theme';
import { AppText } from '@/ui/common/AppText';

const BAND_HEIGHT = 24;
const PLOT_HEIGHT = BAND_HEIGHT * INTENSITY_BANDS.length;
const AXIS_LABELS = ['Now', '15', '30', '45', '60 min'];
const LEGEND_ITEMS = [
  { kind: 'likely', label: 'Likely' },
  { kind: 'possible', label: 'Possible' },
  { kind: 'unknown', label: 'Unknown' },
] as const;

function ChartLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="axisLabel" color="inverseSecondaryText">
      {children}
    </AppText>
  );
}

/** One bar for each of the next 60 minutes. Height is the intensity, and a faint bar is less than likely. */
export function MinuteChart({ minutes, color }: { minutes: ForecastMinute[]; color: string }): ReactNode {
  const bars = buildMinuteBars(minutes);
  const colorByKind = { likely: color, possible: applyOpacity(color, 0.42), dry: '#FFFFFF59', unknown: '#8793A64D' };
  const legendItems = LEGEND_ITEMS.filter((item) => bars.some(({ kind }) => kind === item.kind));

  return (
    <View accessible role="img" aria-label="Chart of the next 60 minutes" style={styles.chart}>
      <View style={styles.row}>
        <View style={styles.plotColumn}>
          <View style={styles.plot}>
            {INTENSITY_BANDS.map(({ label }, index) => (
              <View key={label} style={[styles.gridLine, { top: index * BAND_HEIGHT }]} />
            ))}
            {bars.map(({ kind, height }, index) => (
              <View key={index} style={styles.slot}>
                <View style={[barStyles[kind], { height: height * PLOT_HEIGHT, backgroundColor: colorByKind[kind] }]} />
              </View>
            ))}
          </View>
          <View style={styles.axis}>
            {AXIS_LABELS.map((label, index) => (
              <View key={label} style={[styles.tick, index > 0 && styles.centered]}>
                <View style={[styles.tickLabel, index > 0 && styles.centered]}>
                  <ChartLabel>{label}</ChartLabel>
                </View>
              </View>
            ))}
          </View>
        </View>
        <View>
          {INTENSITY_BANDS.map(({ label }) => (
            <View key={label} style={styles.band}>
              <ChartLabel>{label}</ChartLabel>
            </View>
          ))}
        </View>
      </View>
      {legendItems.some(({ kind }) => kind !== 'likely') && (
        <View style={styles.legend}>
          {legendItems.map(({ kind, label }) => (
            <View key={kind} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: colorByKind[kind] }]} />
              <ChartLabel>{label}</ChartLabel>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const barStyles = StyleSheet.create({
  likely: { width: '68%', minHeight: 7, borderRadius: 2 },
  possible: { width: '68%', minHeight: 7, borderRadius: 2 },
  dry: { width: '50%', minHeight: 2, borderRadius: 1 },
  unknown: { width: '100%' },
});

const styles = StyleSheet.create({
  chart: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  plotColumn: { flex: 1, gap: 6 },
  plot: { height: PLOT_HEIGHT, flexDirection: 'row' },
  gridLine: { position: 'absolute', width: '100%', height: StyleSheet.hairlineWidth, backgroundColor: '#FFFFFF24' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  band: { height: BAND_HEIGHT, justifyContent: 'center' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  // A tick has no width, so that the lengths of the labels do not move it from its minute.
  tick: { width: 0 },
  tickLabel: { width: 60 },
  centered: { alignItems: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 9, height: 9, borderRadius: 3 },
});
