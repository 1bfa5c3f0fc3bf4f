import type { ReactNode } from 'react';

import type { StormSummary } from '@/core/api/generated';
import { TEXT_BY_AGENCY } from '@/core/storms/stormText';
import { Notice } from '@/ui/common/Notice';

export function AgencyOutageNotice({ agency }: Pick<StormSummary, 'agency'>): ReactNode {
  const { name, region } = TEXT_BY_AGENCY[agency];
  return (
    <Notice tone="caution" message={`Can’t reach the ${name}. Storms in ${region} may be missing or out of date.`} />
  );
}
