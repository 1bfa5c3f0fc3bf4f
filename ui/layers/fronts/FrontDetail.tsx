import type { ReactNode } from 'react';

import { getSurfaceFeatureId, listSurfaceFeatures } from '@/core/fronts/features';
import { formatSurfacePressure, TEXT_BY_KIND, type SurfaceFeature } from '@/core/fronts/frontText';
import { formatTimestamp } from '@/core/time';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';
import { AppText } from '@/ui/common/AppText';
import { Notice } from '@/ui/common/Notice';
import { StatGrid, type Stat } from '@/ui/common/StatGrid';
import type { FeatureDetailProps } from '@/ui/layers/layerDefinition';

import { useFrontsQuery } from './frontQueries';

const LABEL_BY_STRENGTH = { weak: 'Weak', moderate: 'Moderate', strong: 'Strong' };

function listIntensityStats(feature: SurfaceFeature): Stat[] {
  if ('line' in feature)
    return feature.strength ? [{ label: 'Strength', value: LABEL_BY_STRENGTH[feature.strength] }] : [];
  return feature.pressureMb ? [{ label: 'Pressure', value: formatSurfacePressure(feature.pressureMb) }] : [];
}

export function FrontDetail({ featureId }: FeatureDetailProps): ReactNode {
  const { data } = useFrontsQuery();
  const { uses24HourClock } = useLocale();
  const now = useNow();
  const feature = data && listSurfaceFeatures(data).find((candidate) => getSurfaceFeatureId(candidate) === featureId);
  if (!feature) return <Notice message="The fronts have just been updated. Tap the map again for the latest." />;

  const analysisTime = formatTimestamp(feature.validAt, now, uses24HourClock);
  return (
    <>
      <AppText>{TEXT_BY_KIND[feature.kind].explanation}</AppText>
      <StatGrid stats={[...listIntensityStats(feature), { label: 'Position as of', value: analysisTime }]} />
      <AppText variant="caption" color="secondaryText">
        Analyzed every 3 hours by the NOAA Weather Prediction Center.
      </AppText>
    </>
  );
}
