import coldFrontImage from './images/cold-front.png';
import highPressureImage from './images/high-pressure.png';
import lowPressureImage from './images/low-pressure.png';
import occludedFrontImage from './images/occluded-front.png';
import stationaryFrontImage from './images/stationary-front.png';
import warmFrontImage from './images/warm-front.png';

// The images repeat these colours and this width.
export const FRONT_COLORS = { cold: '#2F6BF0', warm: '#E23B34', occluded: '#A24FE0', trough: '#D07A12' };
export const FRONT_LINE_WIDTH = 3;

/** Named `surface-<kind>`. The top of an image is on the left of its line, where the front advances. */
export const SURFACE_IMAGES = {
  'surface-cold': coldFrontImage,
  'surface-warm': warmFrontImage,
  'surface-occluded': occludedFrontImage,
  'surface-stationary': stationaryFrontImage,
  'surface-high': highPressureImage,
  'surface-low': lowPressureImage,
};
