import type { JSHandle, Page } from '@playwright/test';
import type { Map as MapLibreMap } from 'maplibre-gl';

import type { Coordinates } from '@/core/geo/coordinates';
import type { CameraPosition } from '@/core/geo/viewport';

/** The map of the topmost screen, once it has drawn everything that it has been given. */
export async function waitForMap(page: Page) {
  const handle = await page.waitForFunction(
    () => {
      const map = window.previewMaps?.at(-1);
      return map && map.getMinZoom() > 0 && map.loaded() && !map.isMoving() && map;
    },
    undefined,
    { polling: 100 },
  );
  return handle as JSHandle<MapLibreMap>;
}

export async function getCameraPosition(page: Page): Promise<CameraPosition> {
  const handle = await waitForMap(page);
  return handle.evaluate((map) => ({
    center: { lat: map.getCenter().lat, lon: map.getCenter().lng },
    zoom: map.getZoom(),
  }));
}

export async function moveCamera(page: Page, position: CameraPosition) {
  const handle = await waitForMap(page);
  await handle.evaluate((map, { center, zoom }) => void map.jumpTo({ center, zoom }, { originalEvent: {} }), position);
  await waitForMap(page);
}

/** The properties of the tappable features of `layerId` that are drawn in the current view. */
export async function listDrawnFeatures(page: Page, layerId: string) {
  const handle = await waitForMap(page);
  return handle.evaluate((map, id) => {
    const features = map.queryRenderedFeatures({ filter: ['==', ['get', 'layerId'], id] });
    return [...new Map(features.map(({ properties }) => [properties.featureId, properties])).values()];
  }, layerId);
}

export async function pressMap(page: Page, coordinates: Coordinates, { isLongPress = false } = {}) {
  const handle = await waitForMap(page);
  const { x, y } = await handle.evaluate((map, position) => {
    const { left, top } = map.getContainer().getBoundingClientRect();
    const point = map.project(position);
    return { x: left + point.x, y: top + point.y };
  }, coordinates);
  await page.mouse.click(x, y, { button: isLongPress ? 'right' : 'left' });
}
