/**
 * Invisible layers of the base style, bottom first. Every layer that the app adds names one as its `beforeId`
 * and never changes it, so the drawing order does not depend on which data arrived first.
 */
export const MAP_LEVELS = {
  lowerRadar: 'level-lower-radar',
  upperRadar: 'level-upper-radar',
  areas: 'level-areas',
  winds: 'level-winds',
  lines: 'level-lines',
  // The base map's labels are drawn here.
  points: 'level-points',
  markers: 'level-markers',
} as const;
