import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCondition } from '@/core/forecast/conditions';
import type { RemainingForecast } from '@/core/forecast/remainingForecast';
import { formatTemperature } from '@/core/units';
import { formatWind } from '@/core/winds/windText';
import { useLocale } from '@/state/locale';
import type { SelectedLocation } from '@/state/location/selectedLocation';
import { useLocationName } from '@/state/location/useLocationName';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Skeleton } from '@/ui/common/Skeleton';
import { Touchable } from '@/ui/common/Touchable';

import { ConditionIcon } from './ConditionIcon';

interface ForecastHeaderProps {
  location: SelectedLocation;
  current: RemainingForecast['current'];
  isLoading: boolean;
  onChooseLocation(): void;
}

export function ForecastHeader({ location, current, isLoading, onChooseLocation }: ForecastHeaderProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const { name } = useLocationName(location);
  const details =
    current && 'feelsLikeC' in current
      ? [
          `Feels like ${formatTemperature(current.feelsLikeC, locale)}`,
          formatWind(current.windSpeedKmh, current.windDirectionDeg, locale),
          `Humidity ${current.humidityPct}%`,
        ]
      : [];

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Touchable accessibilityHint="Changes the location" onPress={onChooseLocation} style={styles.shrinking}>
          <View style={styles.group}>
            <AppText variant="title" numberOfLines={2} style={styles.shrinking}>
              {name}
            </AppText>
            <View>
              <CaretDownIcon size={16} weight="bold" color={colors.secondaryText} />
            </View>
          </View>
          {current && <AppText variant="row">{formatCondition(current.condition, current.isDaytime)}</AppText>}
          {isLoading && <Skeleton width={110} height={18} />}
        </Touchable>
        {current && (
          <View style={styles.group}>
            <ConditionIcon condition={current.condition} isDaytime={current.isDaytime} size={52} />
            <AppText variant="reading">{formatTemperature(current.temperatureC, locale)}</AppText>
          </View>
        )}
        {isLoading && <Skeleton width={120} height={56} />}
      </View>
      <View style={styles.details}>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="secondaryText">
            {detail}
          </AppText>
        ))}
        {isLoading && <Skeleton width="75%" height={18} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 3, paddingHorizontal: 2 },
  // The reading wraps below a name that needs the width.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  group: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
