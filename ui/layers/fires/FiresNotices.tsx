import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { ReactNode } from 'react';

import { FIRES_SOURCE } from '@/core/fires/source';
import { HOUR_MS } from '@/core/time';
import { useSourceQuery } from '@/state/useSourceQuery';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';
import { useIsViewOutsideUnitedStates } from '@/ui/layers/common/useIsViewOutsideUnitedStates';
import { MapNotice } from '@/ui/map/MapNotice';

export function FiresNotices(): ReactNode {
  const query = useSourceQuery(FIRES_SOURCE, undefined);
  return useIsViewOutsideUnitedStates() ? (
    <MapNotice icon={FireIcon} message="US coverage only" />
  ) : (
    <LayerDataNotice title="Wildfires" query={query} maxAgeMs={HOUR_MS} />
  );
}
