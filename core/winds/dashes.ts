/** In line widths. It is also the number of phases, which stays small because MapLibre keeps a texture for each. */
export const DASH_PERIOD = 32;

/** A `line-dasharray` with one dash of `dashLength` whose head is at `phase`. */
export function buildDashArray(dashLength: number, phase: number): number[] {
  return phase >= dashLength
    ? [0, phase - dashLength, dashLength, DASH_PERIOD - phase]
    : [phase, DASH_PERIOD - dashLength, dashLength - phase, 0];
}
