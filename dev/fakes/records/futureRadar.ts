import type { FutureRadar } from '@/core/api/generated';
import { STEP_INTERVAL_MS } from '@/core/radar/timeline';

export const FUTURE_IMAGE_ROUTE = /^GET \/radar\/future\//;

export function buildFutureRadar(observedTime: number): FutureRadar {
  return {
    updatedAt: new Date(observedTime).toISOString(),
    frames: Array.from({ length: 12 }, (_, index) => ({
      time: new Date(observedTime + (index + 1) * STEP_INTERVAL_MS).toISOString(),
      path: `/radar/future/${index}.png`,
      coordinates: [
        [-98.5, 43],
        [-93, 43],
        [-93, 35],
        [-98.5, 35],
      ],
    })),
  };
}
