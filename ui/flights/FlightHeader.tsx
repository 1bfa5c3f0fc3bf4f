import { AirplaneInFlightIcon } from 'phosphor-react-native/src/icons/AirplaneInFlight';
import { AirplaneTaxiingIcon } from 'phosphor-react-native/src/icons/AirplaneTaxiing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Flight } from '@/core/api/generated';
import { GUTTER, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { GradientView } from '@/ui/common/GradientView';
import { IconTile } from '@/ui/common/IconTile';

import { FlightPhase } from './FlightPhase';

export function FlightHeader({ flight }: { flight: Flight }): ReactNode {
  const { colors, isLargeText } = useTheme();
  const icon = flight.isOnGround ? AirplaneTaxiingIcon : AirplaneInFlightIcon;
  return (
    <GradientView gradient="navy" style={styles.card}>
      <View style={styles.text}>
        <FlightPhase flight={flight} color="inverseAccent" />
        <AppText role="heading" variant="title" color="inverseText">
          {flight.ident}
        </AppText>
        {flight.airline !== null && <AppText color="inverseSecondaryText">{flight.airline}</AppText>}
      </View>
      {!isLargeText && <IconTile icon={icon} color={colors.inverseAccent} size={56} isFilled />}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER, borderRadius: RADIUS.card },
  text: { flex: 1, gap: 2 },
});
