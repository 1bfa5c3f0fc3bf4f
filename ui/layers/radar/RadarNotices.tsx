import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';

import { isRadarDelayed } from '@/core/radar/timeline';
import { formatTimestamp, SECOND_MS } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useRadarLoop } from '@/state/radar/radarLoop';
import { useIsViewOutsideCoverage } from '@/state/radar/useIsViewOutsideCoverage';
import { useRadarNow } from '@/state/radar/useRadarNow';
import { useLayerPrefs } from '@/state/useLayerPrefs';
import { useSustainedFlag } from '@/state/useSustainedFlag';
import { MapNotice } from '@/ui/map/MapNotice';

// Keeps the notice from flashing after each pan.
const LOADING_NOTICE_DELAY_MS = SECOND_MS;

function ForecastNotice(): ReactNode {
  const { steps, forecastErrorCode } = useRadarLoop();
  const [{ isNextHourVisible }] = useLayerPrefs();
  const { location } = useSelectedLocation();

  if (!isNextHourVisible || steps.at(-1)?.kind === 'forecast') return null;
  if (!location) return <MapNotice message="Next hour needs a location" />;
  if (forecastErrorCode) return <MapNotice tone="caution" message="Future radar unavailable" />;
  return <MapNotice icon={ClockIcon} message="Loading next hour…" />;
}

export function RadarNotices(): ReactNode {
  const { latestTime, isViewCached, hasDrawnFrames, isInterrupted, isUpdating, retryDownload } = useRadarLoop();
  const { uses24HourClock } = useLocale();
  const now = useRadarNow();
  const isViewLoading = useSustainedFlag(!isViewCached, LOADING_NOTICE_DELAY_MS);
  const isMapEmpty = useSustainedFlag(latestTime === undefined || !hasDrawnFrames, LOADING_NOTICE_DELAY_MS);
  const isOutsideCoverage = useIsViewOutsideCoverage();
  const retryAction = { label: 'Retry', onPress: retryDownload };

  if (latestTime === undefined && isInterrupted) {
    return <MapNotice tone="caution" message="Couldn’t load radar" action={retryAction} />;
  }
  if (isMapEmpty) return <MapNotice icon={ClockIcon} message="Loading radar…" />;
  if (latestTime === undefined) return null;

  const isDelayed = isRadarDelayed(latestTime, now);
  return (
    <>
      {isOutsideCoverage && <MapNotice tone="caution" message="No radar in this area" />}
      {isUpdating && (isDelayed || isViewLoading) && <MapNotice icon={ClockIcon} message="Updating radar…" />}
      {!isUpdating && isDelayed && <MapNotice tone="caution" icon={ClockIcon} message="Radar delayed" />}
      {isInterrupted && (
        <MapNotice
          tone="caution"
          icon={CloudSlashIcon}
          message={`Data from ${formatTimestamp(latestTime, now, uses24HourClock)}`}
        />
      )}
      {isInterrupted && !isViewCached && (
        <MapNotice tone="caution" message="Radar partly missing" action={retryAction} />
      )}
      <ForecastNotice />
    </>
  );
}
