import type { RasterLayerSpecification } from '@maplibre/maplibre-react-native';

export const NO_TRANSITION = { duration: 0, delay: 0 };

/** Without the two zero durations, each step would dip in brightness while one frame fades into the next. */
export function buildFramePaint(opacity: number): RasterLayerSpecification['paint'] {
  return {
    'raster-opacity': opacity,
    'raster-opacity-transition': NO_TRANSITION,
    'raster-fade-duration': 0,
  };
}
