import type { LonLat } from '@/core/geo/coordinates';

// A segment of the bulletin can be 300 km long, which is wider than the screen at the opening zoom.
const STEPS_PER_SEGMENT = 16;

function computeDistance(start: LonLat, end: LonLat): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function computeTangent(previous: LonLat, next: LonLat, length: number): LonLat {
  const scale = length / (computeDistance(previous, next) || 1);
  return [(next[0] - previous[0]) * scale, (next[1] - previous[1]) * scale];
}

/** The cubic Hermite curve after `start`, up to `end`. Tangents as long as the segment keep a short one from looping. */
function sampleSegment(previous: LonLat, start: LonLat, end: LonLat, next: LonLat): LonLat[] {
  const length = computeDistance(start, end);
  const startTangent = computeTangent(previous, end, length);
  const endTangent = computeTangent(start, next, length);
  return Array.from({ length: STEPS_PER_SEGMENT }, (_, index) => {
    const t = (index + 1) / STEPS_PER_SEGMENT;
    const interpolateAxis = (axis: 0 | 1): number =>
      (1 - t) ** 2 * ((1 + 2 * t) * start[axis] + t * startTangent[axis]) +
      t ** 2 * ((3 - 2 * t) * end[axis] - (1 - t) * endTangent[axis]);
    return [interpolateAxis(0), interpolateAxis(1)];
  });
}

/** A curve through every one of `positions`, in the same direction. */
export function smoothLine(positions: GeoJSON.Position[]): LonLat[] {
  const points = positions
    .filter(([lon, lat], index) => lon !== positions[index - 1]?.[0] || lat !== positions[index - 1]?.[1])
    .map(([lon = 0, lat = 0]): LonLat => [lon, lat]);
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    return start ? sampleSegment(points[index - 2] ?? start, start, end, points[index + 1] ?? end) : [end];
  });
}
