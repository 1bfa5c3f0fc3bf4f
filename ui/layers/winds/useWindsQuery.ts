import type { WindField } from '@/core/api/generated';
import { WINDS_SOURCE } from '@/core/winds/source';
import { useLayerPrefs } from '@/state/useLayerPrefs';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';

export function useWindsQuery(): SourceQuery<WindField> {
  const [{ windLevel }] = useLayerPrefs();
  return useSourceQuery(WINDS_SOURCE, { level: windLevel });
}
