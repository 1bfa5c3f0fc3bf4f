import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BASINS, hasTropicalAlerts } from '@/core/alerts/alertPrefs';
import { formatBasins } from '@/core/alerts/alertText';
import { TEXT_BY_BASIN } from '@/core/storms/stormText';
import type { AlertPrefsEditor } from '@/state/alerts/useAlertPrefs';
import { ICON_PROPS_BY_KIND } from '@/ui/alerts/alertKinds';
import { DividedList, ListCard } from '@/ui/common/Card';
import { ListRow } from '@/ui/common/ListRow';
import { Section } from '@/ui/common/Section';
import { Sheet } from '@/ui/common/Sheet';
import { SwitchRow } from '@/ui/common/SwitchRow';

const { icon: stormIcon, iconColor } = ICON_PROPS_BY_KIND.tropical;

const EVENT_SWITCHES = [
  { field: 'tropicalFormed', title: 'A storm forms', icon: stormIcon },
  { field: 'tropicalUpgraded', title: 'A storm is upgraded', icon: TrendUpIcon },
  { field: 'tropicalDowngraded', title: 'A storm is downgraded', icon: TrendDownIcon },
] as const;

function BasinSwitches({ prefs: { tropicalBasins }, editPrefs }: AlertPrefsEditor): ReactNode {
  return (
    <View>
      <DividedList>
        {BASINS.map((basin) => (
          <SwitchRow
            key={basin}
            title={TEXT_BY_BASIN[basin].name}
            isOn={tropicalBasins.includes(basin)}
            onChange={(isOn) =>
              editPrefs({
                tropicalBasins: BASINS.filter((other) => (other === basin ? isOn : tropicalBasins.includes(other))),
              })
            }
          />
        ))}
      </DividedList>
    </View>
  );
}

export function TropicalSettings({ prefs, editPrefs }: AlertPrefsEditor): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Hurricanes and tropical storms">
      <ListCard>
        {EVENT_SWITCHES.map(({ field, ...rowProps }) => (
          <SwitchRow
            key={field}
            {...rowProps}
            iconColor={iconColor}
            isOn={prefs[field]}
            onChange={(isOn) => editPrefs({ [field]: isOn })}
          />
        ))}
        {hasTropicalAlerts(prefs) && (
          <ListRow
            icon={GlobeHemisphereWestIcon}
            iconColor={iconColor}
            title="Oceans"
            subtitle={formatBasins(prefs.tropicalBasins)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      <Sheet
        isOpen={isSheetOpen}
        title="Oceans"
        subtitle="Where to follow storms"
        onClose={() => setIsSheetOpen(false)}
      >
        <BasinSwitches prefs={prefs} editPrefs={editPrefs} />
      </Sheet>
    </Section>
  );
}
