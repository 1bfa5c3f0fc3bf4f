import type { Storm } from '@/core/api/generated';
import { HOUR_MS } from '@/core/time';

// Intermediate advisories repeat the forecast, so only a full cycle makes a cone outdated.
const ADVISORY_CYCLE_MS = 6 * HOUR_MS;

const CONE_MEANING =
  'The storm’s center stays inside the cone about two times in three. Dangerous wind, surge and rain can reach far outside it.';

export function describeCone({ cone, coneIssuedAt, agency, updatedAt }: Storm): string {
  if (agency !== 'NHC')
    return 'There is no forecast cone for this region. The storm can stray far from its forecast track.';
  if (!cone || !coneIssuedAt)
    return 'There is no forecast cone for this advisory. It will appear here if one is issued.';
  const isOutdated = Date.parse(updatedAt) - Date.parse(coneIssuedAt) >= ADVISORY_CYCLE_MS;
  return isOutdated ? `This cone is from an earlier advisory. ${CONE_MEANING}` : CONE_MEANING;
}
