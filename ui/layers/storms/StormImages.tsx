import type { ReactNode } from 'react';

import { useMapComponents } from '@/state/services';

import lowImage from './images/low.png';
import northernCycloneImage from './images/northern-cyclone.png';
import southernCycloneImage from './images/southern-cyclone.png';

const IMAGES = {
  'storm-northern': northernCycloneImage,
  'storm-southern': southernCycloneImage,
  'storm-low': lowImage,
};

/** Mount it once in a map that has `StormTrackLayers`. */
export function StormImages(): ReactNode {
  const { Images } = useMapComponents();
  return <Images images={IMAGES} />;
}
