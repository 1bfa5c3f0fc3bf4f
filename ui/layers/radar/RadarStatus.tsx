import { useSyncExternalStore } from 'react';

import { formatAge } from '@/core/time';
import { useRadarIndexQuery } from '@/state/radar/useRadarIndexQuery';
import { useRadarNow } from '@/state/radar/useRadarNow';
import { useServices } from '@/state/services';

export function RadarStatus(): string {
  const { frameCache } = useServices().radar;
  const tiles = useSyncExternalStore(frameCache.subscribe, frameCache.getTiles);
  const { isError } = useRadarIndexQuery(false);
  const now = useRadarNow();
  if (tiles.length > 0) return `Updated ${formatAge(Math.max(...tiles.map(({ time }) => time)), now)}`;
  return isError ? 'Unavailable right now' : 'Loading…';
}
