import type { Front, PressureCenter } from '@/core/api/generated';

export type SurfaceFeature = Front | PressureCenter;

const INCHES_OF_MERCURY_PER_MB = 0.02953;

export const TEXT_BY_KIND: Record<SurfaceFeature['kind'], { title: string; explanation: string }> = {
  cold: {
    title: 'Cold front',
    explanation:
      'Colder air is advancing the way the triangles point. Showers or storms often come with it, then a wind shift and cooler, drier air.',
  },
  warm: {
    title: 'Warm front',
    explanation:
      'Warmer air is advancing on the side with the half circles. Clouds and steady rain or snow often come first, then milder, more humid air.',
  },
  stationary: {
    title: 'Stationary front',
    explanation: 'Warm and cold air meet here and neither is advancing. Clouds and rain can linger for days.',
  },
  occluded: {
    title: 'Occluded front',
    explanation:
      'A cold front has caught up with a warm front around a mature low. It often brings widespread rain or snow and gusty wind.',
  },
  trough: {
    title: 'Trough',
    explanation: 'A line of lower pressure where the wind shifts. Clouds and showers tend to form along it.',
  },
  high: {
    title: 'High pressure',
    explanation: 'Air sinks here and flows out clockwise. It usually brings light wind and settled weather.',
  },
  low: {
    title: 'Low pressure',
    explanation: 'Air flows in counterclockwise and rises here. It usually brings clouds, wind and rain or snow.',
  },
};

export function formatSurfacePressure(pressureMb: number): string {
  return `${pressureMb} mb\n${(pressureMb * INCHES_OF_MERCURY_PER_MB).toFixed(2)} inHg`;
}
