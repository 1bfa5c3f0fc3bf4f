import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RadarIndex } from '@/core/radar/provider';
import { MINUTE_MS } from '@/core/time';
import { useServices } from '@/state/services';

export function useRadarIndexQuery(isEnabled: boolean): UseQueryResult<RadarIndex> {
  const { provider } = useServices().radar;
  return useQuery({
    queryKey: ['radarIndex'],
    queryFn: ({ signal }) => provider.fetchIndex(signal),
    enabled: isEnabled,
    // Switching tabs quickly must not spend the provider's request limit on the index.
    staleTime: MINUTE_MS / 3,
    refetchInterval: MINUTE_MS,
  });
}
