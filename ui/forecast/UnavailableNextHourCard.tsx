import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UnavailableNextHour } from '@/core/forecast/nextHour';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Button } from '@/ui/common/Button';
import { Card } from '@/ui/common/Card';
import { IconTile } from '@/ui/common/IconTile';

const APPEARANCE_BY_REASON = {
  noCoverage: { icon: EyeSlashIcon, colorName: 'secondaryText' },
  delayed: { icon: ClockIcon, colorName: 'caution' },
  pending: { icon: BroadcastIcon, colorName: 'accent' },
  failed: { icon: WarningCircleIcon, colorName: 'danger' },
} as const;

interface UnavailableNextHourCardProps {
  nextHour: UnavailableNextHour;
  onRetry?: () => void;
}

/** Has no chart, because an empty one would look like a dry hour. */
export function UnavailableNextHourCard({ nextHour, onRetry }: UnavailableNextHourCardProps): ReactNode {
  const { colors } = useTheme();
  const { icon, colorName } = APPEARANCE_BY_REASON[nextHour.reason];
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText role="heading" variant="sectionLabel" color="secondaryText">
            Next hour
          </AppText>
          <AppText variant="headline">Unavailable</AppText>
        </View>
        <IconTile icon={icon} color={colors[colorName]} size={44} />
      </View>
      <AppText color="secondaryText">{nextHour.detail}</AppText>
      {nextHour.reason === 'failed' && onRetry && (
        <View style={styles.action}>
          <Button label="Try again" variant="secondary" onPress={onRetry} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  row: { flexDirection: 'row', gap: 8 },
  titles: { flex: 1, gap: 6 },
  action: { marginTop: 10 },
});
