import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import type { ReactNode } from 'react';

import { DELIVERY_LIMIT_TEXT } from '@/core/alerts/alertText';
import type { AlertPrefsEditor } from '@/state/alerts/useAlertPrefs';
import { ICON_PROPS_BY_KIND } from '@/ui/alerts/alertKinds';
import { ListCard } from '@/ui/common/Card';
import { Section } from '@/ui/common/Section';
import { SwitchRow } from '@/ui/common/SwitchRow';

export function SevereSettings({ prefs, editPrefs }: AlertPrefsEditor): ReactNode {
  return (
    <Section title="Severe weather" footnote={DELIVERY_LIMIT_TEXT}>
      <ListCard>
        <SwitchRow
          {...ICON_PROPS_BY_KIND.severe}
          title="Warnings"
          subtitle="Official US warnings of tornadoes, storms, floods and more"
          isOn={prefs.severe}
          onChange={(severe) => editPrefs({ severe })}
        />
        {prefs.severe && (
          <SwitchRow
            {...ICON_PROPS_BY_KIND.severe}
            icon={BinocularsIcon}
            title="Watches"
            subtitle="When severe weather is possible"
            isOn={prefs.watches}
            onChange={(watches) => editPrefs({ watches })}
          />
        )}
      </ListCard>
    </Section>
  );
}
