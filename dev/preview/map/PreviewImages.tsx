import { Asset } from 'expo-asset';
import { useEffect, type ComponentProps } from 'react';

import type { MapComponents } from '@/state/mapComponents';

import { isMapMounted, useMap } from './mapContext';

// `npm run generate:images` renders every map symbol at this scale.
const PIXEL_RATIO = 3;

export function PreviewImages({ images }: ComponentProps<MapComponents['Images']>): null {
  const map = useMap();
  useEffect(() => {
    Object.entries<number>(images).forEach(async ([name, assetId]) => {
      if (map.hasImage(name)) return;
      // Without a placeholder, maplibre-gl warns when a tile needs the image before it has loaded.
      map.addImage(name, new ImageData(1, 1));
      // Expo's web build leaves the scale out of an asset's URI.
      const { data } = await map.loadImage(Asset.fromModule(assetId).uri.replace('.png', `@${PIXEL_RATIO}x.png`));
      if (!isMapMounted(map)) return;
      map.removeImage(name);
      map.addImage(name, data, { pixelRatio: PIXEL_RATIO });
    });
  }, [map, images]);
  return null;
}
