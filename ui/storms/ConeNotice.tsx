import type { ReactNode } from 'react';

import type { Storm } from '@/core/api/generated';
import { describeCone } from '@/core/storms/coneText';
import type { SourceQuery } from '@/state/useSourceQuery';
import { RADIUS } from '@/theme';
import { Notice } from '@/ui/common/Notice';
import { Skeleton } from '@/ui/common/Skeleton';

/** Says what the cone on the map means, or why there is none. */
export function ConeNotice({ query: { data, errorCode, refetch } }: { query: SourceQuery<Storm> }): ReactNode {
  if (!data && !errorCode) return <Skeleton height={78} borderRadius={RADIUS.inset} />;
  return (
    <>
      {errorCode !== undefined && (
        <Notice
          tone="caution"
          message={data ? 'Couldn’t check for a newer forecast.' : 'Couldn’t load the forecast and synopsis.'}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {data && <Notice message={describeCone(data)} />}
    </>
  );
}
