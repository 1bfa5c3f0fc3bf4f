import { useState, type ReactNode } from 'react';

import type { StormSummary } from '@/core/api/generated';
import { TEXT_BY_AGENCY } from '@/core/storms/stormText';
import { formatTimestamp } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { Button } from '@/ui/common/Button';
import { ListCard } from '@/ui/common/Card';
import { Section } from '@/ui/common/Section';

import { TrackPointRow } from './TrackPointRow';

const COLLAPSED_ROW_COUNT = 5;

export function PastTrackSection({ storm: { track, agency } }: { storm: StormSummary }): ReactNode {
  const { uses24HourClock } = useLocale();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePoints = track.slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT).reverse();
  return (
    <Section
      title="Past track"
      footnote={`From the ${TEXT_BY_AGENCY[agency].name}, on the Saffir-Simpson scale. Always follow your local officials’ advice.`}
    >
      <ListCard>
        {visiblePoints.map((point) => (
          <TrackPointRow key={point.time} point={point} timeText={formatTimestamp(point.time, now, uses24HourClock)} />
        ))}
        {track.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="plain"
            label={isExpanded ? 'Show fewer' : `Show all ${track.length} positions`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListCard>
    </Section>
  );
}
