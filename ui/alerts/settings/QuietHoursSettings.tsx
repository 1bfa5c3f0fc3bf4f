import { selectionAsync } from 'expo-haptics';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { stepQuietMinute } from '@/core/alerts/alertPrefs';
import { formatMinuteOfDay } from '@/core/alerts/alertText';
import type { AlertPrefsEditor } from '@/state/alerts/useAlertPrefs';
import { useLocale } from '@/state/locale';
import { ICON_COLORS } from '@/theme/iconColors';
import { AppText } from '@/ui/common/AppText';
import { ListCard } from '@/ui/common/Card';
import { IconButton } from '@/ui/common/IconButton';
import { Section } from '@/ui/common/Section';
import { SwitchRow } from '@/ui/common/SwitchRow';

interface TimeStepperProps {
  label: string;
  minute: number;
  otherMinute: number;
  onChange(minute: number): void;
}

function TimeStepper({ label, minute, otherMinute, onChange }: TimeStepperProps): ReactNode {
  const time = formatMinuteOfDay(minute, useLocale().uses24HourClock);
  const stepTime = (direction: 1 | -1): void => {
    void selectionAsync();
    onChange(stepQuietMinute(minute, direction, otherMinute));
  };
  return (
    <View style={styles.row}>
      <AppText variant="row">{label}</AppText>
      <View style={styles.stepper}>
        <IconButton
          label={`${label} ${time}, earlier`}
          icon={MinusIcon}
          background="inset"
          onPress={() => stepTime(-1)}
        />
        <AppText variant="row" style={styles.time}>
          {time}
        </AppText>
        <IconButton label={`${label} ${time}, later`} icon={PlusIcon} background="inset" onPress={() => stepTime(1)} />
      </View>
    </View>
  );
}

export function QuietHoursSettings({ prefs, editPrefs }: AlertPrefsEditor): ReactNode {
  return (
    <Section title="Sound" footnote="Quiet hours never silence severe weather warnings.">
      <ListCard>
        <SwitchRow
          icon={MoonIcon}
          iconColor={ICON_COLORS.indigo}
          title="Quiet hours"
          subtitle="Alerts arrive silently"
          isOn={prefs.quietHours}
          onChange={(quietHours) => editPrefs({ quietHours })}
        />
        {prefs.quietHours && (
          <TimeStepper
            label="From"
            minute={prefs.quietStartMin}
            otherMinute={prefs.quietEndMin}
            onChange={(quietStartMin) => editPrefs({ quietStartMin })}
          />
        )}
        {prefs.quietHours && (
          <TimeStepper
            label="Until"
            minute={prefs.quietEndMin}
            otherMinute={prefs.quietStartMin}
            onChange={(quietEndMin) => editPrefs({ quietEndMin })}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingVertical: 8,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { minWidth: 80, textAlign: 'center' },
});
