import type { ReactNode } from 'react';

import { findCurrentMessage } from '@/core/warnings/outlines';
import { Notice } from '@/ui/common/Notice';
import { useLastPresentValue } from '@/ui/common/useLastPresentValue';
import type { FeatureDetailProps } from '@/ui/layers/layerDefinition';

import { useWarnings } from './useWarnings';
import { WarningMessageLoader } from './WarningMessageLoader';
import { WarningPeriod } from './WarningPeriod';

export function WarningDetail({ featureId }: FeatureDetailProps): ReactNode {
  const { warnings } = useWarnings();
  const tappedWarning = useLastPresentValue(warnings.find(({ messageId }) => messageId === featureId) ?? null);
  const warning = tappedWarning && findCurrentMessage(warnings, tappedWarning);
  if (!warning) return <Notice message="This alert has ended or been replaced. Check the map for current ones." />;

  return (
    <>
      <WarningPeriod warning={warning} />
      <WarningMessageLoader messageId={warning.messageId} />
    </>
  );
}
