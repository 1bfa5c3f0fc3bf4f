import type { Icon } from 'phosphor-react-native';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { DiamondIcon } from 'phosphor-react-native/src/icons/Diamond';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { TriangleIcon } from 'phosphor-react-native/src/icons/Triangle';

import type { Airport } from '@/core/api/generated';
import type { HazardGroup } from '@/core/aviation/advisories';

import ifrImage from './images/airport-ifr.png';
import lifrImage from './images/airport-lifr.png';
import mvfrImage from './images/airport-mvfr.png';
import unknownImage from './images/airport-unknown.png';
import vfrImage from './images/airport-vfr.png';

export const HAZARD_SYMBOLS: Record<HazardGroup, { label: string; color: string }> = {
  // Not the red of a tornado warning, which is often drawn inside a convective SIGMET.
  storms: { label: 'Storms', color: '#E0457B' },
  turbulence: { label: 'Turbulence', color: '#E07B1A' },
  icing: { label: 'Icing', color: '#3B82F0' },
  visibility: { label: 'Low visibility', color: '#9A5FE0' },
  other: { label: 'Ash, other', color: '#9C7B5B' },
};

interface CategorySymbol {
  name: string;
  criteria: string;
  /** The same shape and colour as `image`. The shapes differ, so that colour is never the only cue. */
  icon: Icon;
  color: string;
  image: number;
}

export const CATEGORY_SYMBOLS: Record<NonNullable<Airport['flightCategory']> | 'Unknown', CategorySymbol> = {
  VFR: {
    name: 'VFR',
    criteria: 'Ceiling above 3,000 ft and visibility over 5 mi',
    icon: CircleIcon,
    color: '#1E9E55',
    image: vfrImage,
  },
  MVFR: {
    name: 'Marginal VFR',
    criteria: 'Ceiling 1,000–3,000 ft or visibility 3–5 mi',
    icon: SquareIcon,
    color: '#2F6FE4',
    image: mvfrImage,
  },
  IFR: {
    name: 'IFR',
    criteria: 'Ceiling below 1,000 ft or visibility under 3 mi',
    icon: TriangleIcon,
    color: '#E0342F',
    image: ifrImage,
  },
  LIFR: {
    name: 'Low IFR',
    criteria: 'Ceiling below 500 ft or visibility under 1 mi',
    icon: DiamondIcon,
    color: '#C433C9',
    image: lifrImage,
  },
  Unknown: {
    name: 'Flight category unknown',
    criteria: 'The report lacks a ceiling or visibility',
    icon: CircleIcon,
    color: '#7D8BA0',
    image: unknownImage,
  },
};
