import type { RasterLayerSpecification } from '@maplibre/maplibre-react-native';

/** Without the two zero durations, each step would dip in brightness while one frame fades into the next. */
export function buildFramePaint(opacity: number): RasterLayerSpecification['paint'] {
  return {
    'raster-opacity': opacity,
    'raster-opacity-transition': { duration: 0, delay: 0 },
    'raster-fade-duration': 0,
  };
}
