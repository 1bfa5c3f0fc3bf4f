import type { ColorStop } from '@/core/api/generated';
import { convertSpeed, getSpeedUnitLabel, KMH_PER_METRE_PER_SECOND, type Units } from '@/core/units';

import type { Product } from './selection';

export interface Legend {
  title: string;
  stops: ColorStop[];
  ticks: { value: number; label: string }[];
}

const DBZ_TICKS = [0, 10, 20, 30, 40, 50, 60, 70];
const VELOCITY_TICKS = { mph: [-90, -45, 0, 45, 90], kmh: [-140, -70, 0, 70, 140] };

export function buildLegend(product: Product, stops: ColorStop[], units: Units): Legend {
  switch (product) {
    case 'reflectivity':
      return {
        title: 'Base reflectivity, dBZ',
        stops,
        ticks: DBZ_TICKS.map((value) => ({ value, label: `${value}` })),
      };
    case 'velocity':
      return {
        title: `Base velocity, ${getSpeedUnitLabel(units)}`,
        stops,
        ticks: VELOCITY_TICKS[units.speedUnit].map((speed) => ({
          value: speed / convertSpeed(KMH_PER_METRE_PER_SECOND, units),
          label: speed === 0 ? '0' : `${Math.abs(speed)} ${speed < 0 ? 'in' : 'out'}`,
        })),
      };
    case 'correlation':
      // Evenly spaced stops widen the range near 1, where most echoes lie.
      return {
        title: 'Correlation coefficient',
        stops: stops.map((stop, index) => ({ ...stop, value: index })),
        ticks: stops.slice(0, -1).map((stop, index) => ({ value: index, label: `${stop.value}` })),
      };
  }
}
