import type { ReactNode } from 'react';

import type { Storm } from '@/core/api/generated';
import { formatForecastTime } from '@/core/storms/stormText';
import { formatTimestamp } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { AppText } from '@/ui/common/AppText';
import { Card, ListCard } from '@/ui/common/Card';
import { Section } from '@/ui/common/Section';

import { TrackPointRow } from './TrackPointRow';

/** The premium synopsis and forecast points. */
export function ForecastSections({ storm }: { storm: Storm }): ReactNode {
  const { uses24HourClock } = useLocale();
  const now = useNow();
  const formatIssueTime = (time: string | null): string | undefined =>
    time ? `Issued ${formatTimestamp(time, now, uses24HourClock)}. Updates automatically.` : undefined;

  return (
    <>
      <Section title="Official synopsis" footnote={formatIssueTime(storm.synopsisIssuedAt)}>
        <Card>
          {storm.synopsis ? (
            <AppText selectable>{storm.synopsis}</AppText>
          ) : (
            <AppText color="secondaryText">There is no synopsis for this advisory.</AppText>
          )}
        </Card>
      </Section>
      {storm.forecastPoints.length > 0 && (
        <Section title="Forecast" footnote={formatIssueTime(storm.forecastIssuedAt)}>
          <ListCard>
            {storm.forecastPoints.map((point) => (
              <TrackPointRow
                key={point.time}
                point={point}
                timeText={formatForecastTime(point.time, uses24HourClock)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
