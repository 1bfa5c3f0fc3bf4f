import { selectionAsync } from 'expo-haptics';
import type { Icon } from 'phosphor-react-native';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { findNearestTiltIndex, formatTilt } from '@/core/stations/selection';
import { createStyleHook, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { GradientView } from '@/ui/common/GradientView';
import { Sheet } from '@/ui/common/Sheet';
import { Touchable } from '@/ui/common/Touchable';

interface TiltControlProps {
  tilts: number[];
  /** The requested tilt, which the station may not scan. */
  tilt: number;
  onChange(tilt: number): void;
}

export function TiltControl({ tilts, tilt, onChange }: TiltControlProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tiltIndex = findNearestTiltIndex(tilts, tilt);
  const tiltText = formatTilt(tilts[tiltIndex] ?? tilt);

  const selectTilt = (newTilt: number): void => {
    void selectionAsync();
    onChange(newTilt);
    setIsSheetOpen(false);
  };
  const renderStepButton = (label: string, StepIcon: Icon, newTilt: number | undefined): ReactNode => (
    <Touchable
      aria-label={label}
      disabled={newTilt === undefined}
      onPress={() => selectTilt(newTilt ?? tilt)}
      style={styles.button}
    >
      <StepIcon size={16} weight="bold" color={colors.text} />
    </Touchable>
  );

  return (
    <View style={styles.stepper}>
      {renderStepButton('Lower tilt', MinusIcon, tilts[tiltIndex - 1])}
      <Touchable aria-label={`Tilt, ${tiltText}`} onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <AppText variant="axisLabel" color="secondaryText">
          Tilt
        </AppText>
        <AppText variant="row" color="accent">
          {tiltText}
        </AppText>
      </Touchable>
      {renderStepButton('Raise tilt', PlusIcon, tilts[tiltIndex + 1])}
      <Sheet
        isOpen={isSheetOpen}
        title="Tilt"
        subtitle="The beam’s angle above the horizon"
        onClose={() => setIsSheetOpen(false)}
      >
        <TiltOptions tilts={tilts} tiltIndex={tiltIndex} onSelect={selectTilt} />
      </Sheet>
    </View>
  );
}

interface TiltOptionsProps {
  tilts: number[];
  tiltIndex: number;
  onSelect(tilt: number): void;
}

function TiltOptions({ tilts, tiltIndex, onSelect }: TiltOptionsProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View role="radiogroup" aria-label="Tilt" style={styles.options}>
      {tilts.map((tilt, index) => (
        <Touchable
          key={tilt}
          role="radio"
          aria-checked={index === tiltIndex}
          onPress={() => onSelect(tilt)}
          style={[styles.option, isLargeText && styles.wideOption]}
        >
          {index === tiltIndex ? <GradientView gradient="primary" style={styles.pill} /> : <View style={styles.pill} />}
          <AppText variant="row" color={index === tiltIndex ? 'inverseText' : 'text'}>
            {formatTilt(tilt)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stepper: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.pressed },
  button: { alignItems: 'center', justifyContent: 'center' },
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  option: { width: '25%', alignItems: 'center', paddingVertical: 16 },
  wideOption: { width: '33.3%' },
  pill: { position: 'absolute', inset: 4, borderRadius: RADIUS.pill, backgroundColor: colors.inset },
}));
