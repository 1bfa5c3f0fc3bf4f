import type { ReactNode } from 'react';

import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useAlertPlace, usePlaces } from '@/state/places/usePlaces';
import { ListCard } from '@/ui/common/Card';
import { Notice } from '@/ui/common/Notice';
import { RadioRow } from '@/ui/common/RadioRow';
import { Section } from '@/ui/common/Section';

import { CurrentLocationRow } from './CurrentLocationRow';
import { PLACE_ICON_PROPS } from './placeIcon';

export function AlertLocationSection(): ReactNode {
  const { places, setAlertPlaceId } = usePlaces();
  const alertPlace = useAlertPlace();
  const { status } = useDeviceLocation();
  if (places.length === 0 && status !== 'denied') return null;
  return (
    <Section title="Alert location" footnote="Rain, warning and earthquake alerts are for this location.">
      {!alertPlace && status === 'denied' && (
        <Notice tone="caution" message="Alerts can’t follow you while location is off. Choose a place instead." />
      )}
      <ListCard>
        <CurrentLocationRow isSelected={!alertPlace} onSelect={() => setAlertPlaceId(null)} />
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
