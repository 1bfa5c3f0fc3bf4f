import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeatherWarning } from '@/core/api/generated';
import { describeDeviceLocation, describeWarningPeriod } from '@/core/warnings/warningText';
import { useLocalWarnings } from '@/state/alerts/useLocalWarnings';
import { useLocale } from '@/state/locale';
import { useSelectedLocation, type SelectedLocation } from '@/state/location/selectedLocation';
import { useLocationName } from '@/state/location/useLocationName';
import { useSelectedPlace } from '@/state/location/useSelectedPlace';
import { useNow } from '@/state/useNow';
import { MAP_PANEL_MAX_FONT_SCALE, RADIUS, SHADOWS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { GradientView } from '@/ui/common/GradientView';
import { Touchable } from '@/ui/common/Touchable';

import { WarningSheet } from './WarningSheet';

function Banner({ warnings, locationName }: { warnings: WeatherWarning[]; locationName?: string }): ReactNode {
  const { colors, fontScale } = useTheme();
  const { uses24HourClock } = useLocale();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [warning, ...otherWarnings] = warnings;
  if (!warning) return null;

  // At the map's largest text size, the icons would push the text onto four lines.
  const hasIcons = fontScale < MAP_PANEL_MAX_FONT_SCALE;
  const period = describeWarningPeriod(warning, now, uses24HourClock).headline;
  const details = [period, otherWarnings.length > 0 && `${otherWarnings.length} more`].filter(Boolean);
  return (
    <>
      <Touchable aria-live="assertive" onPress={() => setIsSheetOpen(true)}>
        <GradientView gradient="danger" style={styles.banner}>
          {hasIcons && <WarningIcon size={22} weight="fill" color={colors.inverseText} />}
          <View style={styles.texts}>
            <AppText variant="row" color="inverseText">
              {warning.title}
            </AppText>
            {locationName !== undefined && (
              <AppText variant="strongCaption" color="inverseText" numberOfLines={2}>
                {locationName}
              </AppText>
            )}
            <AppText variant="caption" color="inverseText">
              {details.join(' · ')}
            </AppText>
          </View>
          {hasIcons && <CaretRightIcon size={14} weight="bold" color={colors.inverseText} />}
        </GradientView>
      </Touchable>
      <WarningSheet warnings={warnings} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function LocationBanners({ location }: { location: SelectedLocation }): ReactNode {
  const place = useSelectedPlace();
  const { name } = useLocationName(location);
  const { deviceWarnings, placeWarnings, placeOnlyWarnings, coversPlace } = useLocalWarnings(place);
  // A banner shows only its most urgent warning.
  const isBannerShared = deviceWarnings.slice(0, 1).some(coversPlace);
  const remainingWarnings = isBannerShared ? placeOnlyWarnings : placeWarnings;
  // The screen names the selected place, which an unlabelled banner would seem to describe.
  const deviceLocationName = place ? describeDeviceLocation(isBannerShared ? name : undefined) : undefined;
  return (
    <>
      {deviceWarnings.length > 0 && <Banner warnings={deviceWarnings} locationName={deviceLocationName} />}
      {remainingWarnings.length > 0 && <Banner warnings={remainingWarnings} />}
    </>
  );
}

/** Shows while the phone or the selected place is inside a warning, whatever the alert settings. */
export function WarningBanner(): ReactNode {
  const { location } = useSelectedLocation();
  return location && <LocationBanners location={location} />;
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
