import { fireEvent, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';

import { getSourceFeatures } from './nativeMap';
import { advanceTime } from './renderApp';

/** Taps the map where the native renderer finds only the feature of `sourceId` with this `title`. */
export async function pressSourceFeature(sourceId: string, title: string) {
  const features = getSourceFeatures(sourceId).filter(({ properties }) => properties?.title === title);
  // The test renderer's views have no native handle, without which MapLibre refuses to query.
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
  NativeModules.MLRNMapViewModule.queryRenderedFeaturesWithBounds.mockResolvedValueOnce(features);
  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { lngLat: [0, 0], point: [0, 0] } });
  await advanceTime(50);
}
