import type { StormSummary, TrackPoint } from '@/core/api/generated';
import { zTrackPoint } from '@/core/api/generated/zod.gen';

export type StormIntensity = Pick<TrackPoint, 'category' | 'isTropical'>;
export type StormCategory = StormIntensity['category'];

/** Weakest first. */
export const CATEGORIES = zTrackPoint.shape.category.options;

/** `STORM_SYMBOL_COLOR` keeps a contrast of 4.5 on each. */
export const CATEGORY_COLORS: Record<StormCategory, string> = {
  TD: '#6CB8FF',
  TS: '#3ED3B4',
  H1: '#FFDD55',
  H2: '#FFB13D',
  H3: '#FF8445',
  H4: '#FF5C7A',
  H5: '#D77BFF',
};
const NON_TROPICAL_COLOR = '#B4C0D3';
export const STORM_SYMBOL_COLOR = '#0C2547';

export function getStormIntensity({ category, classification }: StormSummary): StormIntensity {
  return { category, isTropical: classification !== 'potential' && classification !== 'post_tropical' };
}

export function getIntensityColor({ category, isTropical }: StormIntensity): string {
  return isTropical ? CATEGORY_COLORS[category] : NON_TROPICAL_COLOR;
}
