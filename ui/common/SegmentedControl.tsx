import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, MIN_TARGET_SIZE } from '@/theme';

import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { GradientView } from './GradientView';
import { Touchable } from './Touchable';

const SELECTION_INSET = 3;
// Keeps the options in one row on the narrowest phone.
const MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const selectValue = (newValue: Value): void => {
    void selectionAsync();
    onChange(newValue);
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            {isSelected && <GradientView gradient="primary" style={styles.selection} />}
            <FontScaleLimit maxScale={MAX_FONT_SCALE}>
              <AppText variant="strongCaption" color={isSelected ? 'inverseText' : 'secondaryText'}>
                {option.label}
              </AppText>
            </FontScaleLimit>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: MIN_TARGET_SIZE / 2, backgroundColor: colors.inset },
  segment: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: 6, alignItems: 'center', justifyContent: 'center' },
  selection: { position: 'absolute', inset: SELECTION_INSET, borderRadius: MIN_TARGET_SIZE / 2 - SELECTION_INSET },
}));
