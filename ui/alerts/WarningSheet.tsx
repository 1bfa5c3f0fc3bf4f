import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeatherWarning } from '@/core/api/generated';
import { AppText } from '@/ui/common/AppText';
import { DividedList } from '@/ui/common/Card';
import { Sheet } from '@/ui/common/Sheet';
import { WarningMessage } from '@/ui/layers/warnings/WarningMessage';
import { WarningPeriod } from '@/ui/layers/warnings/WarningPeriod';

interface WarningSheetProps {
  warnings: WeatherWarning[];
  isOpen: boolean;
  onClose(): void;
}

export function WarningSheet({ warnings, ...sheetProps }: WarningSheetProps): ReactNode {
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
            <WarningPeriod warning={warning} />
            <WarningMessage message={warning} />
          </View>
        ))}
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  warning: { gap: 12 },
});
