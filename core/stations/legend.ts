import type { ColorStop } from '@/core/api/generated';
import { convertSpeed, getSpeedUnitLabel, KMH_PER_METRE_PER_SECOND, type Units } from '@/core/units';

import type { Product } from './selection';

export interface Legend {
  title: string;
  stops: ColorStop[];
  ticks: { value: number; label: string }[];
}

const DBZ_TICKS = [0, 10, 20, 30, 40, 50, 60];
const VELOCITY_TICKS = { mph: [-100, -50, 0, 50, 100], kmh: [-160, -80, 0, 80, 160] };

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
        title: `Base velocity, ${getSpeedUnitLabel(units)} (+ away)`,
        stops,
        ticks: VELOCITY_TICKS[units.speedUnit].map((speed) => ({
          value: speed / convertSpeed(KMH_PER_METRE_PER_SECOND, units),
          label: speed === 0 ? '0' : `${speed < 0 ? '−' : '+'}${Math.abs(speed)}`,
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
