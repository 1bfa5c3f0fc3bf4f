import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WarningOutline } from '@/core/api/generated';
import { describeWarningPeriod } from '@/core/warnings/warningText';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { applyOpacity, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';

import { getWarningColor } from './warningStyles';

interface WarningPeriodProps {
  warning: Pick<WarningOutline, 'event' | 'isEmergency' | 'startsAt' | 'endsAt' | 'isOpenEnded'>;
}

export function WarningPeriod({ warning }: WarningPeriodProps): ReactNode {
  const { scheme, isLargeText } = useTheme();
  const color = getWarningColor(warning.event, scheme);
  const { headline, detail } = describeWarningPeriod(warning, useNow(), useLocale().uses24HourClock);
  return (
    <View accessible style={[styles.period, { borderColor: color, backgroundColor: applyOpacity(color, 0.12) }]}>
      {!isLargeText && <WarningIcon size={28} weight="fill" color={color} />}
      <View style={styles.periodText}>
        {warning.isEmergency && (
          <AppText variant="sectionLabel" color="danger">
            Life-threatening emergency
          </AppText>
        )}
        <AppText variant="row">{headline}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.inset,
  },
  periodText: { flex: 1 },
});
