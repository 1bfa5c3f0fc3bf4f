import activeImage from './images/fire-active.png';
import clusterImage from './images/fire-cluster.png';
import containedImage from './images/fire-contained.png';

export const FIRE_IMAGES = {
  'fire-active': activeImage,
  'fire-contained': containedImage,
  'fire-cluster': clusterImage,
};
