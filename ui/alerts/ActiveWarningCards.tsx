import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { WeatherWarning } from '@/core/api/generated';
import type { Coordinates } from '@/core/geo/coordinates';
import { describeDeviceLocation, describeWarningPeriod } from '@/core/warnings/warningText';
import { useLocalWarnings } from '@/state/alerts/useLocalWarnings';
import { useLocale } from '@/state/locale';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useShowOnMap } from '@/state/mainMap';
import { useAlertPlace } from '@/state/places/usePlaces';
import { useNow } from '@/state/useNow';
import { applyOpacity, createStyleHook, GRADIENTS, GUTTER, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { GradientView } from '@/ui/common/GradientView';
import { Touchable } from '@/ui/common/Touchable';

import { MAP_VIEW_BY_KIND } from './alertKinds';
import { WarningSheet } from './WarningSheet';

interface WarningCardProps {
  warning: WeatherWarning;
  location: Coordinates;
  locationName: string | undefined;
}

function WarningCard({ warning, location, locationName }: WarningCardProps): ReactNode {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const showOnMap = useShowOnMap();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const period = describeWarningPeriod(warning, useNow(), useLocale().uses24HourClock).headline;
  const { zoom, layerId } = MAP_VIEW_BY_KIND.severe;
  return (
    <GradientView gradient="danger" style={styles.card}>
      <View style={styles.periodLine}>
        <WarningIcon size={16} weight="fill" color={colors.inverseText} />
        <AppText variant="sectionLabel" color="inverseText" style={styles.period}>
          {period}
        </AppText>
      </View>
      <AppText role="heading" variant="headline" color="inverseText">
        {warning.title}
      </AppText>
      {locationName !== undefined && (
        <AppText variant="row" color="inverseText">
          {locationName}
        </AppText>
      )}
      <AppText color="inverseText" numberOfLines={isLargeText ? 8 : 4}>
        {(warning.instruction ?? warning.description).replace(/\s+/g, ' ')}
      </AppText>
      <View style={styles.buttons}>
        <Touchable
          onPress={() => showOnMap({ center: location, zoom }, layerId)}
          style={[styles.button, styles.mapButton]}
        >
          <AppText variant="strongCaption" style={styles.mapLabel}>
            Show on map
          </AppText>
        </Touchable>
        <Touchable onPress={() => setIsSheetOpen(true)} style={[styles.button, styles.textButton]}>
          <AppText variant="strongCaption" color="inverseText">
            Read more
          </AppText>
        </Touchable>
      </View>
      <WarningSheet warnings={[warning]} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </GradientView>
  );
}

/** The warnings at the phone and at the alert place. They follow the live feed, so a cancelled one disappears. */
export function ActiveWarningCards(): ReactNode {
  const { fix } = useDeviceLocation();
  const place = useAlertPlace();
  const { deviceWarnings, placeOnlyWarnings, coversPlace } = useLocalWarnings(place ?? null);
  return (
    <>
      {fix &&
        deviceWarnings.map((warning) => (
          <WarningCard
            key={warning.id}
            warning={warning}
            location={fix}
            locationName={place && describeDeviceLocation(coversPlace(warning) ? place.name : undefined)}
          />
        ))}
      {place &&
        placeOnlyWarnings.map((warning) => (
          <WarningCard key={warning.id} warning={warning} location={place} locationName={place.name} />
        ))}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 6, padding: GUTTER + 2, borderRadius: RADIUS.card },
  periodLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  period: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
  button: { justifyContent: 'center', paddingHorizontal: 18, borderRadius: RADIUS.pill },
  mapButton: { backgroundColor: colors.inverseText },
  mapLabel: { color: GRADIENTS.danger[1] },
  textButton: { borderWidth: 1, borderColor: applyOpacity(colors.inverseText, 0.55) },
}));
