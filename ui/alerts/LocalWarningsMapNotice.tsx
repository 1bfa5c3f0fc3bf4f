import type { ReactNode } from 'react';

import { isWarningFeedCurrent, MAX_WARNING_FEED_AGE_MS } from '@/core/warnings/feedAge';
import { WARNINGS_SOURCE } from '@/core/warnings/sources';
import { useWarningsOutage } from '@/state/alerts/useWarningsOutage';
import { useSelectedPlace } from '@/state/location/useSelectedPlace';
import { useNow } from '@/state/useNow';
import { useSourceQuery } from '@/state/useSourceQuery';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';
import { useIsViewOutsideUnitedStates } from '@/ui/layers/common/useIsViewOutsideUnitedStates';
import { useLayerSettings } from '@/ui/layers/useLayerSettings';
import { WARNINGS_LAYER } from '@/ui/layers/warnings/layer';

function useIsLayerReportingOutage(): boolean {
  const { isEnabled } = useLayerSettings(WARNINGS_LAYER);
  const { data, errorCode } = useSourceQuery(WARNINGS_SOURCE, undefined, isEnabled);
  const isCurrent = isWarningFeedCurrent(data, useNow());
  return !useIsViewOutsideUnitedStates() && isEnabled && (errorCode !== undefined || !isCurrent);
}

/** Says that the warning banner may be missing, unless the Warnings layer's own notice already does. */
export function LocalWarningsMapNotice(): ReactNode {
  const outage = useWarningsOutage(useSelectedPlace());
  const isLayerReportingOutage = useIsLayerReportingOutage();
  if (!outage || isLayerReportingOutage) return null;
  return <LayerDataNotice title="Local warnings" query={outage} maxAgeMs={MAX_WARNING_FEED_AGE_MS} />;
}
