import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import type { ReactNode } from 'react';

import { HAS_ADS_CONSENT, MAP_STYLE } from '@/core/preferences';
import { usePlaces } from '@/state/places/usePlaces';
import { useEntitlement } from '@/state/premium/useEntitlement';
import { useStoredValue } from '@/state/useStoredValue';
import { ICON_COLORS } from '@/theme/iconColors';
import { ListCard } from '@/ui/common/Card';
import { ListRow } from '@/ui/common/ListRow';
import { Screen } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { Section } from '@/ui/common/Section';
import { SwitchRow } from '@/ui/common/SwitchRow';
import { PLACE_ICON_PROPS } from '@/ui/places/placeIcon';
import { openUpgrade } from '@/ui/premium/openUpgrade';

import { ChoiceRow } from './ChoiceRow';
import { DeleteDataRow } from './DeleteDataRow';
import { UnitsSection } from './UnitsSection';

const MAP_STYLE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactNode {
  const { premium: isPremium } = useEntitlement();
  const { places } = usePlaces();
  const [mapStyle, setMapStyle] = useStoredValue(MAP_STYLE);
  const [hasAdsConsent, setHasAdsConsent] = useStoredValue(HAS_ADS_CONSENT);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ListCard>
        <ListRow
          icon={CrownSimpleIcon}
          iconColor={ICON_COLORS.purple}
          isIconFilled={isPremium}
          title={isPremium ? 'Rainsweep Premium' : 'Upgrade to Premium'}
          subtitle={isPremium ? 'Active on this phone' : 'Pro Radar and hurricane cones'}
          onPress={openUpgrade}
        />
        <ListRow
          {...PLACE_ICON_PROPS}
          title="Places"
          subtitle={places.length > 0 ? `${places.length} saved` : 'None saved'}
          onPress={() => router.push('/places')}
        />
        <ListRow
          icon={BellIcon}
          title="Alert settings"
          subtitle="Rain, warnings and more"
          onPress={() => router.push('/alert-settings')}
        />
      </ListCard>
      <UnitsSection />
      <Section title="Appearance">
        <ListCard>
          <ChoiceRow label="Map style" options={MAP_STYLE_OPTIONS} value={mapStyle} onChange={setMapStyle} />
        </ListCard>
      </Section>
      <Section title="Privacy">
        <ListCard>
          <SwitchRow
            icon={MegaphoneIcon}
            title="Allow ads"
            subtitle="A small banner on the map"
            isOn={hasAdsConsent}
            onChange={setHasAdsConsent}
          />
          <ListRow
            icon={InfoIcon}
            title="About"
            subtitle="What we store, and our sources"
            onPress={() => router.push('/about')}
          />
          <DeleteDataRow />
        </ListCard>
      </Section>
    </Screen>
  );
}
