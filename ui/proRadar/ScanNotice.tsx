import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';

import type { MapLoadStatus } from '@/core/mapLoadStatus';
import { MINUTE_MS } from '@/core/time';
import { useHasDrawnFrames } from '@/state/radar/useHasDrawnFrames';
import type { StationLoop } from '@/state/stations/useStationLoop';
import { useNow } from '@/state/useNow';
import { MapNotice } from '@/ui/map/MapNotice';

import { openStationPicker } from './openStationPicker';

const DELAYED_AGE_MS = 20 * MINUTE_MS;

interface ScanNoticeProps {
  loop: StationLoop;
  loadStatus: MapLoadStatus;
}

/** Says why the map is empty or old, which would otherwise look like quiet weather. */
export function ScanNotice({ loop: { scan, historyStatus }, loadStatus }: ScanNoticeProps): ReactNode {
  const now = useNow();
  const newestFrame = scan.data?.frames.at(-1);
  const hasDrawnFrame = useHasDrawnFrames(newestFrame !== undefined, loadStatus);
  const changeStation = { label: 'Change', onPress: openStationPicker };

  if (scan.errorCode === 'station_offline') {
    return <MapNotice tone="caution" message="This station is offline" action={changeStation} />;
  }
  if (scan.errorCode) {
    const failure = newestFrame ? 'Couldn’t update the radar' : 'Couldn’t load the radar';
    const message = scan.errorCode === 'unreachable' ? 'No connection. Radar may be missing.' : failure;
    return <MapNotice tone="caution" message={message} action={{ label: 'Retry', onPress: scan.refetch }} />;
  }
  if (!newestFrame || !hasDrawnFrame) return <MapNotice icon={ClockIcon} message="Loading the latest scan…" />;
  if (now - Date.parse(newestFrame.time) > DELAYED_AGE_MS) {
    return <MapNotice tone="caution" icon={ClockIcon} message="This station is delayed" action={changeStation} />;
  }
  if (scan.data?.isNewestVolumeUnusable) {
    return <MapNotice tone="caution" message="The newest scan is incomplete. Showing the one before." />;
  }
  if (historyStatus === 'loading') return <MapNotice icon={ClockIcon} message="Loading earlier scans…" />;
  if (historyStatus === 'failed') return <MapNotice tone="caution" message="Couldn’t load earlier scans" />;
  return null;
}
