import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';

import { useAlertPlace, usePlaces } from '@/state/places/usePlaces';
import { ListCard } from '@/ui/common/Card';
import { RadioRow } from '@/ui/common/RadioRow';
import { Section } from '@/ui/common/Section';

import { PLACE_ICON_PROPS } from './placeIcon';

export function AlertLocationSection(): ReactNode {
  const { places, setAlertPlaceId } = usePlaces();
  const alertPlace = useAlertPlace();
  return (
    <Section title="Alert location" footnote="Rain, warning and earthquake alerts are for this location.">
      <ListCard>
        <RadioRow
          icon={NavigationArrowIcon}
          title="Current location"
          isSelected={!alertPlace}
          onSelect={() => setAlertPlaceId(null)}
        />
        {places.map(({ id, name }) => (
          <RadioRow
            {...PLACE_ICON_PROPS}
            key={id}
            title={name}
            isSelected={id === alertPlace?.id}
            onSelect={() => setAlertPlaceId(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
