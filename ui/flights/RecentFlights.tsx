import { AirplaneTakeoffIcon } from 'phosphor-react-native/src/icons/AirplaneTakeoff';
import type { ReactNode } from 'react';

import { RECENT_FLIGHTS } from '@/core/flights/storedFlights';
import { useStoredValue } from '@/state/useStoredValue';
import { Button } from '@/ui/common/Button';
import { ListCard } from '@/ui/common/Card';
import { EmptyState } from '@/ui/common/EmptyState';
import { ListRow } from '@/ui/common/ListRow';
import { Section } from '@/ui/common/Section';

export function RecentFlights({ onSelect }: { onSelect(ident: string): void }): ReactNode {
  const [flights, setFlights] = useStoredValue(RECENT_FLIGHTS);
  if (flights.length === 0) {
    return (
      <EmptyState
        icon={AirplaneTakeoffIcon}
        title="Follow a flight"
        message="See where it is, the path it has flown and the weather along its route."
      />
    );
  }
  return (
    <Section title="Recent">
      <ListCard>
        {flights.map(({ ident, airline }) => (
          <ListRow
            key={ident}
            title={ident}
            subtitle={airline}
            icon={AirplaneTakeoffIcon}
            onPress={() => onSelect(ident)}
          />
        ))}
      </ListCard>
      <Button label="Clear recent flights" variant="plain" onPress={() => setFlights([])} />
    </Section>
  );
}
