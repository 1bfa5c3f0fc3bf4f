import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeatherWarning } from '@/core/api/generated';
import { describeWarningPeriod } from '@/core/warnings/warningText';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { AppText } from '@/ui/common/AppText';
import { DividedList } from '@/ui/common/Card';
import { Sheet } from '@/ui/common/Sheet';
import { OfficialText } from '@/ui/layers/warnings/OfficialText';

interface WarningSheetProps {
  warnings: WeatherWarning[];
  isOpen: boolean;
  onClose(): void;
}

export function WarningSheet({ warnings, ...sheetProps }: WarningSheetProps): ReactNode {
  const now = useNow();
  const { uses24HourClock } = useLocale();
  const onlyWarning = warnings.length === 1 ? warnings[0] : undefined;
  return (
    <Sheet {...sheetProps} title={onlyWarning?.title ?? `${warnings.length} warnings`}>
      <DividedList>
        {warnings.map((warning) => (
          <View key={warning.id} style={styles.warning}>
            {!onlyWarning && (
              <AppText role="heading" variant="value">
                {warning.title}
              </AppText>
            )}
            <AppText variant="strongCaption" color="danger">
              {describeWarningPeriod(warning, now, uses24HourClock).headline} · {warning.senderName}
            </AppText>
            <OfficialText text={`${warning.instruction ?? ''}\n\n${warning.description}`} />
          </View>
        ))}
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  warning: { gap: 8 },
});
