import type { Page } from '@playwright/test';

import { expect } from './test';

export function getTimeline(page: Page) {
  return page.getByRole('slider', { name: 'Radar time' });
}

export function recordTileRequests(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => request.url().includes('/v2/radar/') && urls.push(request.url()));
  return urls;
}

/** Waits until the map has drawn three different radar frames. */
export async function expectRadarAnimation(page: Page) {
  const drawnLayerIds = new Set<string>();
  const collectDrawnLayers = async () => {
    const layerIds = await page.evaluate(() => {
      const [map] = window.previewMaps ?? [];
      return (map?.getLayersOrder() ?? []).filter(
        (id) => id.startsWith('radar-') && map?.isSourceLoaded(id) && map.getPaintProperty(id, 'raster-opacity') !== 0,
      );
    });
    layerIds.forEach((id) => drawnLayerIds.add(id));
    return drawnLayerIds.size;
  };
  await expect.poll(collectDrawnLayers, { intervals: [100] }).toBeGreaterThanOrEqual(3);
}
