import type { ReactNode } from 'react';

import { computeViewportBounds } from '@/core/geo/viewport';
import { selectWarningsInBounds } from '@/core/warnings/outlines';
import { summarizeVisibleWarnings } from '@/core/warnings/warningText';
import { useMapViewport } from '@/state/mainMap';
import { useIsViewOutsideUnitedStates } from '@/ui/layers/common/useIsViewOutsideUnitedStates';
import { useLayerStatus } from '@/ui/layers/common/useLayerStatus';

import { useWarnings } from './useWarnings';

export function WarningsStatus(): ReactNode {
  const { query, warnings } = useWarnings();
  const viewport = useMapViewport();
  const isOutsideCoverage = useIsViewOutsideUnitedStates();
  return useLayerStatus(query, ({ incompleteCount }) =>
    viewport && !isOutsideCoverage
      ? summarizeVisibleWarnings(selectWarningsInBounds(warnings, computeViewportBounds(viewport)), incompleteCount)
      : 'US coverage only',
  );
}
