import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { SegmentedControl } from '@/ui/common/SegmentedControl';

export function ChoiceRow<Value>(props: ComponentProps<typeof SegmentedControl<Value>>): ReactNode {
  const { isLargeText } = useTheme();
  const isStacked = isLargeText || props.options.length > 2;
  return (
    <View style={[styles.row, !isStacked && styles.inlineRow]}>
      <AppText aria-hidden variant="row">
        {props.label}
      </AppText>
      <View style={!isStacked && styles.inlineControl}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 12 },
  inlineRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingVertical: 8 },
  inlineControl: { width: 136 },
});
