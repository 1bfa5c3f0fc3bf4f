import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { PNG } from 'pngjs';

import { renderImages } from './renderer';

export type Color = [red: number, green: number, blue: number, alpha: number];
export type Probe = [lon: number, lat: number, zoom: number];
export type LayerProbe = [layerId: string, ...Probe];

// A probe sees this many points around its position.
const PROBE_SIZE = { width: 96, height: 96 };

export function buildSolidPng(color: Color): ArrayBuffer {
  const png = new PNG({ width: 16, height: 16 });
  png.data.fill(Buffer.from(color));
  return new Uint8Array(PNG.sync.write(png)).buffer;
}

export function keepLayers(style: StyleSpecification, isKept: (layerId: string) => boolean): StyleSpecification {
  return { ...style, layers: style.layers.filter(({ id }) => isKept(id)) };
}

/** The colour at the centre of each probe. */
export function renderColors(style: StyleSpecification, probes: Probe[]) {
  const images = renderImages(probes.map(([lon, lat, zoom]) => ({ style, center: { lat, lon }, zoom, ...PROBE_SIZE })));
  const offset = 4 * ((PROBE_SIZE.height / 2) * PROBE_SIZE.width + PROBE_SIZE.width / 2);
  return images.map(({ data }) => [...data.subarray(offset, offset + 4)]);
}

/** The probes at which removing the named layer from `style` changes no pixel. */
export function listBlankProbes(style: StyleSpecification, probes: LayerProbe[]) {
  const images = renderImages(
    probes.flatMap(([layerId, lon, lat, zoom]) =>
      [style, keepLayers(style, (id) => id !== layerId)].map((variant) => ({
        style: variant,
        center: { lat, lon },
        zoom,
        ...PROBE_SIZE,
      })),
    ),
  );
  return probes.filter((_, index) => images[2 * index]!.data.equals(images[2 * index + 1]!.data));
}
