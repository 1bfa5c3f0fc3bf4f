import { fireEvent, screen } from 'expo-router/testing-library';

import type { CameraPosition } from '@/core/geo/viewport';

import { advanceTime } from './renderApp';

/** The props that reach each native view of `componentName`, such as MLRNRasterSource. */
export function listNativeProps(componentName: string) {
  return screen.UNSAFE_root.findAll((node: { type: unknown }) => node.type === componentName).map(
    ({ props }: { props: object }) => props,
  ) as Record<string, any>[];
}

export function getSourceFeatures(sourceId: string): GeoJSON.Feature[] {
  const source = listNativeProps('MLRNGeoJSONSource').find(({ id }) => id === sourceId);
  return source ? JSON.parse(source.data).features : [];
}

export async function dragMap({ center, zoom }: CameraPosition) {
  const nativeEvent = { center: [center.lon, center.lat], zoom, userInteraction: true };
  fireEvent(screen.getByTestId('map'), 'regionDidChange', { nativeEvent });
  await advanceTime();
}
