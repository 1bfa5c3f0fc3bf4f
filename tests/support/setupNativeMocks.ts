import 'react-native-gesture-handler/jestSetup';
import 'expo-router/testing-library';

import { Image, NativeModules } from 'react-native';

// The router's mock of Reanimated breaks the bottom sheet.
jest.dontMock('react-native-reanimated');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The sheet's own scroll view needs a native view handle and compiled worklets.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

Image.resolveAssetSource = () => ({ uri: 'file:///image.png', width: 1, height: 1, scale: 3 });

const MAPLIBRE_MODULE_NAMES = [
  'Camera',
  'GeoJSONSource',
  'Images',
  'Location',
  'Log',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];

for (const name of MAPLIBRE_MODULE_NAMES) {
  NativeModules[`MLRN${name}Module`] = {
    onLog: () => ({ remove: jest.fn() }),
    setLogLevel: jest.fn(),
    setStop: jest.fn(),
    addHeader: jest.fn(),
    queryRenderedFeaturesWithBounds: jest.fn(),
  };
}
