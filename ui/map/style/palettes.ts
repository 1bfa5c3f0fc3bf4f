import type { ColorScheme } from '@/theme';

const LIGHT_PALETTE = {
  land: '#F4EEE3',
  urban: '#EAE1D0',
  water: '#BFD8E6',
  coast: '#9FBFD2',
  river: '#AECDE0',
  county: '#DDD3C2',
  state: '#A59A8A',
  country: '#7D7366',
  motorway: '#DDB27A',
  primary: '#DFCBAA',
  secondary: '#E4D9C4',
  majorPlace: '#17233F',
  minorPlace: '#353F57',
  region: '#6F6657',
  waterLabel: '#35607C',
  halo: '#F9F5EC',
};

export type MapPalette = typeof LIGHT_PALETTE;

// Less blue than the app's navy, on which moderate rain would disappear.
const DARK_PALETTE: MapPalette = {
  land: '#141C2E',
  urban: '#1C263B',
  water: '#070D1C',
  coast: '#2A3752',
  river: '#17294A',
  county: '#253049',
  state: '#6B7A99',
  country: '#93A1BD',
  motorway: '#3E4B68',
  primary: '#2B3650',
  secondary: '#232D44',
  majorPlace: '#F2F5FB',
  minorPlace: '#B9C6E0',
  region: '#8496BC',
  waterLabel: '#6C8CC2',
  halo: '#0A1120',
};

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
