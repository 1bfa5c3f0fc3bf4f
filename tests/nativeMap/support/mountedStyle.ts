import { readFileSync, writeFileSync } from 'node:fs';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { Images, Layer, type StyleSpecification } from '@maplibre/maplibre-react-native';
import { screen } from 'expo-router/testing-library';
import { PNG } from 'pngjs';

import { listNativeProps } from '@/tests/support/nativeMap';

import { createTemporaryDirectory } from './files';

const SOURCE_TYPE_BY_COMPONENT = { MLRNGeoJSONSource: 'geojson', MLRNRasterSource: 'raster', MLRNImageSource: 'image' };
const IMAGE_PIXEL_RATIO = 3;

/** The still renderer takes images only as a sprite sheet. Returns its URL. */
function writeSprite(pathByName: Record<string, string>) {
  const images = Object.entries(pathByName).map(([name, path]) => ({ name, png: PNG.sync.read(readFileSync(path)) }));
  const cellSize = Math.max(1, ...images.flatMap(({ png }) => [png.width, png.height]));
  const sheet = new PNG({ width: cellSize, height: cellSize * Math.max(1, images.length) });
  const entries = images.map(({ name, png, png: { width, height } }, index) => {
    PNG.bitblt(png, sheet, 0, 0, width, height, 0, index * cellSize);
    return [name, { x: 0, y: index * cellSize, width, height, pixelRatio: IMAGE_PIXEL_RATIO }];
  });

  const spritePath = `${createTemporaryDirectory()}/sprite`;
  writeFileSync(`${spritePath}.png`, PNG.sync.write(sheet, { filterType: 0 }));
  writeFileSync(`${spritePath}.json`, JSON.stringify(Object.fromEntries(entries)));
  return `file://${spritePath}`;
}

/** Adds the sources and layers that the rendered app has given to MapLibre to its base `style`, and validates it. */
export function readMountedLayers(style: StyleSpecification = JSON.parse(screen.getByTestId('map').props.mapStyle)) {
  for (const [componentName, type] of Object.entries(SOURCE_TYPE_BY_COMPONENT)) {
    for (const { id, data, children, ref, hasOnPress, ...options } of listNativeProps(componentName)) {
      style.sources[id] = JSON.parse(JSON.stringify({ type, data: data && JSON.parse(data), ...options }));
    }
  }
  for (const { props } of screen.UNSAFE_queryAllByType(Layer)) {
    const { beforeId, ...layer } = JSON.parse(JSON.stringify(props));
    style.layers.splice(
      style.layers.findIndex(({ id }) => id === beforeId),
      0,
      layer,
    );
  }
  expect(validateStyleMin(style).map(({ message }) => message)).toEqual([]);
  return style;
}

export function readMountedStyle(): StyleSpecification {
  const pathByName = Object.assign({}, ...screen.UNSAFE_queryAllByType(Images).map(({ props }) => props.images));
  return { ...readMountedLayers(), sprite: writeSprite(pathByName) };
}
