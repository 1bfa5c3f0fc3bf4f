import { StarIcon } from 'phosphor-react-native/src/icons/Star';

/** Matches the marker of a saved place on the map. */
export const PLACE_ICON_PROPS = { icon: StarIcon, iconColor: '#D9920F' };
