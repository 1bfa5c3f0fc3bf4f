import type { ReactNode } from 'react';

import { UNIT_OVERRIDES } from '@/core/preferences';
import type { Units } from '@/core/units';
import { useLocale } from '@/state/locale';
import { useStoredValue } from '@/state/useStoredValue';
import { ListCard } from '@/ui/common/Card';
import { Section } from '@/ui/common/Section';

import { ChoiceRow } from './ChoiceRow';

const TEMPERATURE_OPTIONS = [
  { value: 'fahrenheit', label: '°F' },
  { value: 'celsius', label: '°C' },
] as const;
const SPEED_OPTIONS = [
  { value: 'mph', label: 'mph' },
  { value: 'kmh', label: 'km/h' },
] as const;
const PRECIPITATION_OPTIONS = [
  { value: 'in', label: 'in' },
  { value: 'mm', label: 'mm' },
] as const;

export function UnitsSection(): ReactNode {
  const units = useLocale();
  const [, setUnitOverrides] = useStoredValue(UNIT_OVERRIDES);
  const updateUnits = (changes: Partial<Units>): void =>
    setUnitOverrides((overrides) => ({ ...overrides, ...changes }));

  return (
    <Section title="Units">
      <ListCard>
        <ChoiceRow
          label="Temperature"
          options={TEMPERATURE_OPTIONS}
          value={units.temperatureUnit}
          onChange={(temperatureUnit) => updateUnits({ temperatureUnit })}
        />
        <ChoiceRow
          label="Speed"
          options={SPEED_OPTIONS}
          value={units.speedUnit}
          onChange={(speedUnit) => updateUnits({ speedUnit })}
        />
        <ChoiceRow
          label="Precipitation"
          options={PRECIPITATION_OPTIONS}
          value={units.precipitationUnit}
          onChange={(precipitationUnit) => updateUnits({ precipitationUnit })}
        />
      </ListCard>
    </Section>
  );
}
