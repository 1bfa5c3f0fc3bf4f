export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F4EEE3',
  card: '#FFFFFF',
  inset: '#F6F2EA',
  panel: '#FDFBF7F7',
  panelBorder: '#0C254714',
  text: '#0C2547',
  secondaryText: '#4F6885',
  accent: '#0E6B93',
  selection: '#E3F2F9',
  pressed: '#0C25470F',
  hairline: '#0C254717',
  control: '#1C93C4',
  controlTrack: '#D3D9E1',
  highTemperature: '#C4453F',
  lowTemperature: '#2871B6',
  forecast: '#7A4FC4',
  success: '#1B7347',
  caution: '#8A5300',
  danger: '#B3302A',
  backdrop: '#0A1936',
  // For text on the gradients below, which are dark in both schemes.
  inverseText: '#FFFFFF',
  inverseSecondaryText: '#BCCADF',
  inverseAccent: '#8FDCF5',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0A1936',
  card: '#11294E',
  inset: '#0C2043',
  panel: '#0F203EF7',
  panelBorder: '#FFFFFF24',
  text: '#FFFFFF',
  secondaryText: '#A9B8CF',
  accent: '#8FDCF5',
  selection: '#FFFFFF21',
  pressed: '#FFFFFF12',
  hairline: '#FFFFFF1A',
  control: '#35B0E0',
  controlTrack: '#3A4F70',
  highTemperature: '#E8817D',
  lowTemperature: '#6FAEE8',
  forecast: '#C3A6FF',
  success: '#6FD49C',
  caution: '#F5C15C',
  danger: '#FF9691',
  backdrop: '#000000',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const GRADIENTS = {
  // The first stop is darker than `control`, so that white text keeps a contrast of 4.5.
  primary: ['#147CAA', '#0E6B93'],
  navy: ['#17407A', '#0F2750'],
  danger: ['#C0362F', '#8F2420'],
} as const;

/** `color` is #RRGGBB. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
