import { selectionAsync } from 'expo-haptics';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LOOP_MINUTES_OPTIONS, type LayerPrefs } from '@/core/layerPrefs';
import { useLayerPrefs } from '@/state/useLayerPrefs';
import { createStyleHook, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { GradientView } from '@/ui/common/GradientView';
import { SegmentedControl } from '@/ui/common/SegmentedControl';
import { Sheet } from '@/ui/common/Sheet';
import { SwitchIndicator } from '@/ui/common/SwitchIndicator';
import { Touchable } from '@/ui/common/Touchable';

import { LABEL_BY_LOOP_MINUTES } from './timelineText';

// These are memoized because their parent renders on every playback step.

const LOOP_OPTIONS = LOOP_MINUTES_OPTIONS.map((value) => ({ value, label: LABEL_BY_LOOP_MINUTES[value] }));

interface PlayButtonProps {
  isPlaying: boolean;
  onChange(isPlaying: boolean): void;
}

export const PlayButton = memo(function PlayButton({ isPlaying, onChange }: PlayButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const StateIcon = isPlaying ? PauseIcon : PlayIcon;
  return (
    <Touchable aria-label={isPlaying ? 'Pause radar' : 'Play radar'} onPress={() => onChange(!isPlaying)}>
      <GradientView gradient="primary" style={styles.playButton}>
        <StateIcon size={19} weight="fill" color={colors.inverseText} />
      </GradientView>
    </Touchable>
  );
});

export const LoopLengthButton = memo(function LoopLengthButton(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [{ loopMinutes }, updateLayerPrefs] = useLayerPrefs();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectLoopMinutes = (minutes: LayerPrefs['loopMinutes']): void => {
    updateLayerPrefs({ loopMinutes: minutes });
    setIsSheetOpen(false);
  };

  return (
    <>
      <Touchable
        aria-label={`Loop length, ${loopMinutes} minutes`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.centeredTarget}
      >
        <View style={styles.loopPill}>
          <AppText variant="strongCaption">{LABEL_BY_LOOP_MINUTES[loopMinutes]}</AppText>
          <CaretDownIcon size={12} weight="bold" color={colors.text} />
        </View>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title="Loop length"
        subtitle="How far back the radar plays"
        onClose={() => setIsSheetOpen(false)}
      >
        <SegmentedControl label="Loop length" options={LOOP_OPTIONS} value={loopMinutes} onChange={selectLoopMinutes} />
      </Sheet>
    </>
  );
});

export const NextHourSwitch = memo(function NextHourSwitch(): ReactNode {
  const styles = useStyles();
  const [{ isNextHourVisible }, updateLayerPrefs] = useLayerPrefs();

  const toggleNextHour = (): void => {
    void selectionAsync();
    updateLayerPrefs({ isNextHourVisible: !isNextHourVisible });
  };

  return (
    <Touchable role="switch" aria-checked={isNextHourVisible} onPress={toggleNextHour} style={styles.nextHour}>
      <SwitchIndicator isOn={isNextHourVisible} thumbSize={18} />
      <AppText variant="axisLabel" color="secondaryText">
        Next hour
      </AppText>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  playButton: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  centeredTarget: { justifyContent: 'center' },
  loopPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
  },
  nextHour: { alignItems: 'center', justifyContent: 'space-between', paddingTop: 3 },
}));
