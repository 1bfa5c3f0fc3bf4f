import type { StationFrame } from '@/core/api/generated';

/** One frame for each scan time, oldest first. A sweep's id changes when its volume is complete; the first one wins. */
export function mergeFrames(...frameLists: StationFrame[][]): StationFrame[] {
  return frameLists
    .flat()
    .filter((frame, index, frames) => frames.findIndex(({ time }) => time === frame.time) === index)
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}
