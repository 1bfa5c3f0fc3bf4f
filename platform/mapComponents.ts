import {
  Camera,
  GeoJSONSource,
  Images,
  ImageSource,
  Layer,
  Map,
  RasterSource,
  TransformRequestManager,
  type HeaderOptions,
} from '@maplibre/maplibre-react-native';

function addRequestHeader(options: HeaderOptions): void {
  TransformRequestManager.addHeader(options);
}

export const MAP_COMPONENTS = {
  Map,
  Camera,
  GeoJSONSource,
  RasterSource,
  ImageSource,
  Layer,
  Images,
  addRequestHeader,
};
