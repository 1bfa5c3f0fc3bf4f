import type { MapComponents } from '@/state/mapComponents';

import { PreviewCamera } from './PreviewCamera';
import { PreviewImages } from './PreviewImages';
import { PreviewLayer } from './PreviewLayer';
import { PreviewMap } from './PreviewMap';
import { PreviewGeoJSONSource, PreviewImageSource, PreviewRasterSource } from './PreviewSources';
import { addRequestHeader } from './requestHeaders';

/** MapLibre React Native's components, implemented on maplibre-gl. */
export const PREVIEW_MAP_COMPONENTS: MapComponents = {
  Map: PreviewMap,
  Camera: PreviewCamera,
  GeoJSONSource: PreviewGeoJSONSource,
  RasterSource: PreviewRasterSource,
  ImageSource: PreviewImageSource,
  Layer: PreviewLayer,
  Images: PreviewImages,
  addRequestHeader,
};
