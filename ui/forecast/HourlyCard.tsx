import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { HourlyForecast } from '@/core/api/generated';
import { formatCondition, MIN_VISIBLE_CHANCE_PCT } from '@/core/forecast/conditions';
import {
  formatLocalDate,
  formatLocalHour,
  getLocalHour,
  type RemainingForecast,
} from '@/core/forecast/remainingForecast';
import { formatTemperature } from '@/core/units';
import { useLocale } from '@/state/locale';
import { createStyleHook, GUTTER, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Card } from '@/ui/common/Card';

import { ConditionIcon } from './ConditionIcon';

const COLUMN_WIDTH = 53;

interface HourColumnProps {
  title: string;
  weather: Pick<HourlyForecast, 'condition' | 'isDaytime' | 'temperatureC'>;
  chancePct?: number;
  isEmphasized: boolean;
}

function HourColumn({ title, weather, chancePct = 0, isEmphasized }: HourColumnProps): ReactNode {
  const styles = useStyles();
  const { fontScale, isLargeText } = useTheme();
  const temperature = formatTemperature(weather.temperatureC, useLocale());
  const chanceLabel = chancePct > 0 ? `, ${chancePct}% chance of precipitation` : '';
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}, ${temperature}, ${formatCondition(weather.condition, weather.isDaytime)}${chanceLabel}`}
      style={[styles.column, { width: COLUMN_WIDTH * fontScale }]}
    >
      <AppText variant={isEmphasized ? 'strongCaption' : 'caption'} color={isEmphasized ? 'text' : 'secondaryText'}>
        {title}
      </AppText>
      <ConditionIcon condition={weather.condition} isDaytime={weather.isDaytime} size={isLargeText ? 44 : 32} />
      <AppText variant="strongCaption" color="accent">
        {chancePct >= MIN_VISIBLE_CHANCE_PCT ? `${chancePct}%` : ' '}
      </AppText>
      <AppText variant="value">{temperature}</AppText>
    </View>
  );
}

export function HourlyCard({ forecast: { current, hours } }: { forecast: RemainingForecast }): ReactNode {
  const styles = useStyles();
  const { uses24HourClock } = useLocale();
  if (!current) return null;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="sectionLabel" color="secondaryText" style={styles.title}>
        {hours.length === 1 ? 'This hour' : `${hours.length} hours`}
      </AppText>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="list" aria-label="Hourly forecast" style={styles.columns}>
          <View style={styles.currentColumn}>
            <HourColumn title="Now" weather={current} isEmphasized />
          </View>
          {hours.slice(1).map((hour) => {
            const isMidnight = getLocalHour(hour.time) === 0;
            return (
              <HourColumn
                key={hour.time}
                title={
                  isMidnight
                    ? formatLocalDate(hour.time, { weekday: 'short' })
                    : formatLocalHour(hour.time, uses24HourClock)
                }
                weather={hour}
                chancePct={hour.precipitationChancePct}
                isEmphasized={isMidnight}
              />
            );
          })}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 8, paddingHorizontal: 0, paddingBottom: 12 },
  title: { paddingHorizontal: GUTTER },
  columns: { flexDirection: 'row', paddingHorizontal: 12 },
  column: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  currentColumn: { borderRadius: RADIUS.inset, backgroundColor: colors.selection },
}));
