export const GUTTER = 16;
export const MIN_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

export const RADIUS = { tile: 12, inset: 16, card: 24, pill: 999 };

export const SHADOWS = {
  card: '0 4px 16px rgba(10, 25, 54, 0.07)',
  floating: '0 4px 18px rgba(10, 25, 54, 0.18)',
  thumb: '0 1px 4px rgba(10, 25, 54, 0.35)',
};

// Panels over the map limit their text size, or they would hide the map that they describe.
export const MAP_PANEL_MAX_FONT_SCALE = 1.3;
