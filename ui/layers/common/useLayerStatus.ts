import { formatAge } from '@/core/time';
import { useNow } from '@/state/useNow';
import type { SourceQuery } from '@/state/useSourceQuery';

export interface TimestampedData {
  updatedAt: string;
}

/** The text for `LayerDefinition.Status`: "7 in view · 2 min ago" with `summarizeData`, else "Updated 2 min ago". */
export function useLayerStatus<Data extends TimestampedData>(
  { data, errorCode }: SourceQuery<Data>,
  summarizeData?: (data: Data) => string,
): string {
  const now = useNow();
  if (!data) return errorCode ? 'Unavailable right now' : 'Loading…';
  const age = formatAge(data.updatedAt, now);
  return summarizeData ? `${summarizeData(data)} · ${age}` : `Updated ${age}`;
}
