import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCurrentMessage } from '@/core/warnings/outlines';
import { describeWarningPeriod } from '@/core/warnings/warningText';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { applyOpacity, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Notice } from '@/ui/common/Notice';
import { useLastPresentValue } from '@/ui/common/useLastPresentValue';
import type { FeatureDetailProps } from '@/ui/layers/layerDefinition';

import { useWarnings } from './useWarnings';
import { WarningMessageText } from './WarningMessageText';
import { getWarningColor } from './warningStyles';

export function WarningDetail({ featureId }: FeatureDetailProps): ReactNode {
  const { scheme } = useTheme();
  const { uses24HourClock } = useLocale();
  const now = useNow();
  const { warnings } = useWarnings();
  const tappedWarning = useLastPresentValue(warnings.find(({ messageId }) => messageId === featureId) ?? null);
  const warning = tappedWarning && findCurrentMessage(warnings, tappedWarning);
  if (!warning) return <Notice message="This alert has ended or been replaced. Check the map for current ones." />;

  const color = getWarningColor(warning.event, scheme);
  const { headline, detail } = describeWarningPeriod(warning, now, uses24HourClock);
  return (
    <>
      <View accessible style={[styles.period, { borderColor: color, backgroundColor: applyOpacity(color, 0.12) }]}>
        <WarningIcon size={28} weight="fill" color={color} />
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
      <WarningMessageText messageId={warning.messageId} />
    </>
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
