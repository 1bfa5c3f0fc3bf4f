export const MAP_FONTS = {
  medium: ['Figtree-Medium'],
  semiBold: ['Figtree-SemiBold'],
  italic: ['Figtree-MediumItalic'],
};

export interface BasemapUrls {
  archiveUrl: string;
  /** Contains {fontstack} and {range}. */
  glyphsUrlTemplate: string;
}

/** Removes characters outside the bundled glyph ranges. One missing range stops MapLibre Native drawing the tile. */
export function sanitizeMapLabel(text: string): string {
  return text.replace(/[^\u0020-\u03ff\u1e00-\u1eff\u2000-\u20ff\u2200-\u22ff]/g, '').trim();
}
