import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance } from '@/core/units';
import type { AlertPrefsEditor } from '@/state/alerts/useAlertPrefs';
import { useLocale } from '@/state/locale';
import { ICON_PROPS_BY_KIND } from '@/ui/alerts/alertKinds';
import { ListCard } from '@/ui/common/Card';
import { Section } from '@/ui/common/Section';
import { SliderRow } from '@/ui/common/SliderRow';
import { SwitchRow } from '@/ui/common/SwitchRow';

const RADIUS_OPTIONS_KM = [25, 50, 100, 150, 200, 250, 300, 400, 500, 750, 1000, 1500, 2000];

export function QuakeSettings({ prefs, editPrefs }: AlertPrefsEditor): ReactNode {
  const locale = useLocale();
  return (
    <Section title="Earthquakes">
      <ListCard>
        <SwitchRow
          {...ICON_PROPS_BY_KIND.quake}
          title="Earthquake alerts"
          subtitle="Sent minutes after a quake"
          isOn={prefs.quake}
          onChange={(quake) => editPrefs({ quake })}
        />
        {prefs.quake && (
          <View style={styles.sliders}>
            <SliderRow
              label="Magnitude"
              value={prefs.quakeMinMag}
              valueText={`${prefs.quakeMinMag.toFixed(1)}+`}
              min={1}
              max={9}
              step={0.5}
              onChange={(quakeMinMag) => editPrefs({ quakeMinMag })}
            />
            <SliderRow
              label="Within"
              value={RADIUS_OPTIONS_KM.indexOf(prefs.quakeRadiusKm)}
              valueText={formatDistance(prefs.quakeRadiusKm, locale)}
              min={0}
              max={RADIUS_OPTIONS_KM.length - 1}
              step={1}
              onChange={(index) => editPrefs({ quakeRadiusKm: RADIUS_OPTIONS_KM[index] ?? prefs.quakeRadiusKm })}
            />
          </View>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  sliders: { paddingVertical: 6 },
});
