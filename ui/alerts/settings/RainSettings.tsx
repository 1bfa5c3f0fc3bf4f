import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPermissionMissing, useBackgroundLocationPermission } from '@/state/alerts/permissions';
import type { AlertPrefsEditor } from '@/state/alerts/useAlertPrefs';
import { useAlertPlace } from '@/state/places/usePlaces';
import { ICON_PROPS_BY_KIND } from '@/ui/alerts/alertKinds';
import { buildPermissionAction } from '@/ui/alerts/permissionAction';
import { AppText } from '@/ui/common/AppText';
import { ListCard } from '@/ui/common/Card';
import { Notice } from '@/ui/common/Notice';
import { Section } from '@/ui/common/Section';
import { SegmentedControl } from '@/ui/common/SegmentedControl';
import { SwitchRow } from '@/ui/common/SwitchRow';

const LEAD_OPTIONS = [
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
  { value: 60, label: '60 min' },
] as const;

const INTENSITY_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'moderate', label: 'Moderate' },
  { value: 'heavy', label: 'Heavy' },
] as const;

export function RainSettings({ prefs, editPrefs }: AlertPrefsEditor): ReactNode {
  const backgroundPermission = useBackgroundLocationPermission();
  const followsPhone = useAlertPlace() === undefined;
  return (
    <Section title="Rain and snow">
      <ListCard>
        <SwitchRow
          {...ICON_PROPS_BY_KIND.rain}
          title="Rain alerts"
          subtitle="At most one every 90 min"
          isOn={prefs.rain}
          onChange={(rain) => editPrefs({ rain })}
        />
        {prefs.rain && (
          <View style={styles.options}>
            {followsPhone && isPermissionMissing(backgroundPermission) && (
              <Notice
                tone="caution"
                message="Rain alerts need your location in the background. Without it they stay where you last opened Rainsweep, and pause after 3 hours."
                action={buildPermissionAction(backgroundPermission, 'Always allow location')}
              />
            )}
            <AppText aria-hidden variant="caption" color="secondaryText">
              How far ahead
            </AppText>
            <SegmentedControl
              label="How far ahead"
              options={LEAD_OPTIONS}
              value={prefs.rainLeadMin}
              onChange={(rainLeadMin) => editPrefs({ rainLeadMin })}
            />
            <AppText aria-hidden variant="caption" color="secondaryText">
              Minimum intensity
            </AppText>
            <SegmentedControl
              label="Minimum intensity"
              options={INTENSITY_OPTIONS}
              value={prefs.rainMinIntensity}
              onChange={(rainMinIntensity) => editPrefs({ rainMinIntensity })}
            />
          </View>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8, paddingVertical: 12 },
});
