import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeatherWarning } from '@/core/api/generated';
import { describeWarningPeriod } from '@/core/warnings/warningText';
import { useWarningsAt } from '@/state/alerts/useWarningsAt';
import { useLocale } from '@/state/locale';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useNow } from '@/state/useNow';
import { RADIUS, SHADOWS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { GradientView } from '@/ui/common/GradientView';
import { Touchable } from '@/ui/common/Touchable';

import { WarningSheet } from './WarningSheet';

interface BannerProps {
  warning: WeatherWarning;
  otherWarnings: WeatherWarning[];
  locationName: string | undefined;
}

function Banner({ warning, otherWarnings, locationName }: BannerProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const period = describeWarningPeriod(warning, useNow(), useLocale().uses24HourClock).headline;
  const details = [locationName, period, otherWarnings.length > 0 && `${otherWarnings.length} more`].filter(Boolean);
  return (
    <>
      <Touchable aria-live="assertive" onPress={() => setIsSheetOpen(true)}>
        <GradientView gradient="danger" style={styles.banner}>
          {!isLargeText && <WarningIcon size={22} weight="fill" color={colors.inverseText} />}
          <View style={styles.texts}>
            <AppText variant="row" color="inverseText">
              {warning.title}
            </AppText>
            <AppText variant="caption" color="inverseText">
              {details.join(' · ')}
            </AppText>
          </View>
          {!isLargeText && <CaretRightIcon size={14} weight="bold" color={colors.inverseText} />}
        </GradientView>
      </Touchable>
      <WarningSheet warnings={[warning, ...otherWarnings]} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

/** Shows while the user is inside a warning, whatever their alert settings. */
export function WarningBanner(): ReactNode {
  const { fix } = useDeviceLocation();
  const { location } = useSelectedLocation();
  const [warning, ...otherWarnings] = useWarningsAt(fix ?? location);
  // The chip above names another place, which the banner would seem to describe.
  const locationName = fix && !location?.isDeviceLocation ? 'Your location' : undefined;
  return warning && <Banner warning={warning} otherWarnings={otherWarnings} locationName={locationName} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.floating,
  },
  texts: { flex: 1 },
});
