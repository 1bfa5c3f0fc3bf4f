import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';

import { formatAge, MINUTE_MS, SECOND_MS } from '@/core/time';
import { useNow } from '@/state/useNow';
import type { SourceQuery } from '@/state/useSourceQuery';
import { useSustainedFlag } from '@/state/useSustainedFlag';
import { MapNotice } from '@/ui/map/MapNotice';

import type { TimestampedData } from './useLayerStatus';

// Keeps a notice from flashing during an ordinary load.
const NOTICE_DELAY_MS = 1.5 * SECOND_MS;

interface LayerDataNoticeProps {
  /** The layer's title, such as "Earthquakes". */
  title: string;
  query: SourceQuery<TimestampedData>;
  /** Older data is flagged even though the server answers, because its upstream feed must be failing. */
  maxAgeMs: number;
}

/** Says so when a layer is empty or old for lack of data, which would otherwise look like a quiet day. */
export function LayerDataNotice({
  title,
  query: { data, errorCode, refetch },
  maxAgeMs,
}: LayerDataNoticeProps): ReactNode {
  const now = useNow();
  const isMissingOrOld = useSustainedFlag(!data || now - Date.parse(data.updatedAt) > maxAgeMs, NOTICE_DELAY_MS);

  if (!errorCode && !isMissingOrOld) return null;
  if (data) {
    // "From just now" would not read as a caution.
    const age = formatAge(Math.min(Date.parse(data.updatedAt), now - MINUTE_MS), now);
    return <MapNotice tone="caution" icon={ClockIcon} message={`${title} from ${age}`} />;
  }
  if (!errorCode) return <MapNotice icon={ClockIcon} message={`Loading ${title.toLowerCase()}…`} />;
  return <MapNotice tone="caution" message={`${title} unavailable`} action={{ label: 'Retry', onPress: refetch }} />;
}
