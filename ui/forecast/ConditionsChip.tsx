import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCondition } from '@/core/forecast/conditions';
import type { NextHour } from '@/core/forecast/nextHour';
import { formatTemperature } from '@/core/units';
import { useLocalForecast } from '@/state/forecast/useLocalForecast';
import { useLocale } from '@/state/locale';
import { useSelectedLocation, type SelectedLocation } from '@/state/location/selectedLocation';
import { useLocationName } from '@/state/location/useLocationName';
import { createStyleHook, useTheme, type ColorName } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { Skeleton } from '@/ui/common/Skeleton';
import { Touchable } from '@/ui/common/Touchable';
import { LocationSwitcherSheet } from '@/ui/places/LocationSwitcherSheet';

import { ConditionIcon } from './ConditionIcon';

// On a narrower screen the icon sits above the temperature, which leaves one line enough for the rain.
const MIN_ROW_LAYOUT_WIDTH = 375;

const COLOR_BY_STATUS: Record<Exclude<NextHour['status'], 'loading'>, ColorName> = {
  starting: 'accent',
  raining: 'accent',
  possible: 'accent',
  dry: 'text',
  unavailable: 'caution',
};

function ChipContent({ location, onPress }: { location: SelectedLocation; onPress(): void }): ReactNode {
  const styles = useStyles();
  const { colors, fontScale } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_ROW_LAYOUT_WIDTH * fontScale;
  const locale = useLocale();
  const { label: locationLabel } = useLocationName(location);
  const { forecast, errorCode, nextHour } = useLocalForecast(location);

  const current = forecast?.current;
  const temperature = current && formatTemperature(current.temperatureC, locale);
  const staleNote = 'staleNote' in nextHour ? nextHour.staleNote : undefined;
  const LocationIcon = location.isDeviceLocation ? NavigationArrowIcon : MapPinIcon;
  const labelParts = [
    locationLabel,
    temperature,
    current && formatCondition(current.condition, current.isDaytime),
    nextHour.status === 'loading' ? 'Loading' : nextHour.label,
    staleNote,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint="Changes the location"
      onPress={onPress}
      style={styles.content}
    >
      <View style={[styles.reading, isNarrow && styles.narrowReading]}>
        {current && (
          <ConditionIcon condition={current.condition} isDaytime={current.isDaytime} size={isNarrow ? 24 : 34} />
        )}
        {!forecast && !errorCode ? (
          <Skeleton width={isNarrow ? 32 : 72} height={30} />
        ) : (
          <AppText variant={isNarrow ? 'row' : 'title'}>{temperature ?? '–°'}</AppText>
        )}
      </View>
      <View style={styles.summary}>
        {nextHour.status === 'loading' ? (
          <Skeleton width="80%" height={16} />
        ) : (
          <AppText variant={isNarrow ? 'strongCaption' : 'row'} color={COLOR_BY_STATUS[nextHour.status]}>
            {nextHour.label}
          </AppText>
        )}
        <View style={styles.caption}>
          <LocationIcon size={12} weight="fill" mirrored color={colors.secondaryText} />
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.captionText}>
            {locationLabel}
          </AppText>
          <CaretDownIcon size={12} weight="bold" color={colors.secondaryText} />
        </View>
        {staleNote !== undefined && (
          <View style={styles.caption}>
            <ClockIcon size={12} weight="fill" color={colors.caution} />
            <AppText variant="axisLabel" color="caution" style={styles.captionText}>
              {staleNote}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

/** The temperature, the condition and the minutes until rain, over the map. */
export function ConditionsChip(): ReactNode {
  const styles = useStyles();
  const { location } = useSelectedLocation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  if (!location) return null;
  return (
    <FloatingPanel style={styles.panel}>
      <ChipContent location={location} onPress={() => setIsSwitcherOpen(true)} />
      <LocationSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </FloatingPanel>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { borderRadius: 29 },
  content: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    paddingHorizontal: 13,
    paddingVertical: 6,
  },
  reading: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  narrowReading: { flexDirection: 'column' },
  summary: { flex: 1, paddingLeft: 10, borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.controlTrack },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  captionText: { flexShrink: 1 },
}));
