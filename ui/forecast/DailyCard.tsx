import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DailyForecast } from '@/core/api/generated';
import { formatCondition, isWetCondition, MIN_VISIBLE_CHANCE_PCT } from '@/core/forecast/conditions';
import { formatLocalDate, type RemainingForecast } from '@/core/forecast/remainingForecast';
import { formatPrecipitation, formatTemperature } from '@/core/units';
import { useLocale } from '@/state/locale';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Card, DividedList } from '@/ui/common/Card';

import { ConditionIcon } from './ConditionIcon';
import { TemperatureRangeBar, type TemperatureRange } from './TemperatureRangeBar';

const WEEKDAY_WIDTH = 48;
const CHANCE_WIDTH = 42;
const TEMPERATURE_WIDTH = 37;
const MIN_VISIBLE_AMOUNT_MM = 0.3;

interface DayRowProps {
  day: DailyForecast;
  isToday: boolean;
  scale: TemperatureRange;
  currentC: number | undefined;
}

function DayRow({ day, isToday, scale, currentC }: DayRowProps): ReactNode {
  const { fontScale, isLargeText } = useTheme();
  const locale = useLocale();
  const high = formatTemperature(day.highC, locale);
  const low = formatTemperature(day.lowC, locale);
  const temperatureStyle = [styles.temperature, { width: TEMPERATURE_WIDTH * fontScale }];
  // A snow amount is melted water, which would be misread as depth.
  const hasAmount =
    isWetCondition(day.condition) && day.condition !== 'snow' && day.precipitationMm >= MIN_VISIBLE_AMOUNT_MM;
  const amount = hasAmount && formatPrecipitation(day.precipitationMm, locale);
  const labelParts = [
    isToday ? 'Today' : formatLocalDate(day.date, { weekday: 'long', month: 'long', day: 'numeric' }),
    formatCondition(day.condition),
    `high ${high}`,
    `low ${low}`,
    `${day.precipitationChancePct}% chance of precipitation`,
    amount,
  ];

  return (
    <View accessible role="listitem" aria-label={labelParts.filter(Boolean).join(', ')} style={styles.row}>
      <View style={styles.group}>
        <View style={{ width: WEEKDAY_WIDTH * fontScale }}>
          <AppText variant="row">{isToday ? 'Today' : formatLocalDate(day.date, { weekday: 'short' })}</AppText>
          <AppText variant="axisLabel" color="secondaryText">
            {formatLocalDate(day.date, { month: 'short', day: 'numeric' })}
          </AppText>
        </View>
        <ConditionIcon condition={day.condition} size={isLargeText ? 44 : 30} />
        <View style={[styles.chance, { width: CHANCE_WIDTH * fontScale }]}>
          {day.precipitationChancePct >= MIN_VISIBLE_CHANCE_PCT && (
            <AppText variant="strongCaption" color="accent">{`${day.precipitationChancePct}%`}</AppText>
          )}
          {hasAmount && (
            <AppText variant="axisLabel" color="secondaryText">
              {amount}
            </AppText>
          )}
        </View>
      </View>
      <View style={[styles.group, styles.range]}>
        <AppText variant="row" color="lowTemperature" style={temperatureStyle}>
          {low}
        </AppText>
        <TemperatureRangeBar range={day} scale={scale} markerC={isToday ? currentC : undefined} />
        <AppText variant="row" color="highTemperature" style={temperatureStyle}>
          {high}
        </AppText>
      </View>
    </View>
  );
}

export function DailyCard({ forecast: { current, days } }: { forecast: RemainingForecast }): ReactNode {
  const scale = { lowC: Math.min(...days.map(({ lowC }) => lowC)), highC: Math.max(...days.map(({ highC }) => highC)) };
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="sectionLabel" color="secondaryText">
        {days.length === 1 ? '1 day' : `${days.length} days`}
      </AppText>
      <View role="list" aria-label="Daily forecast">
        <DividedList>
          {days.map((day, index) => (
            <DayRow key={day.date} day={day} isToday={index === 0} scale={scale} currentC={current?.temperatureC} />
          ))}
        </DividedList>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 6 },
  // With large text, the temperatures wrap onto a line of their own.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, paddingVertical: 7 },
  group: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  range: { flexGrow: 1 },
  chance: { alignItems: 'center' },
  temperature: { textAlign: 'center' },
});
