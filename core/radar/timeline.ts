import { MINUTE_MS, SECOND_MS } from '@/core/time';

export const STEP_INTERVAL_MS = 5 * MINUTE_MS;
export const MIN_PLAYABLE_FRAME_COUNT = 2;
export const STEP_DURATION_MS = SECOND_MS / 4;
export const HOLD_DURATION_MS = SECOND_MS;
const MAX_FRAME_AGE_MS = 20 * MINUTE_MS;

export interface TimelineFrame {
  id: string;
  time: number;
}

export interface TimelineStep {
  time: number;
  kind: 'observed' | 'blended' | 'latest' | 'forecast';
  /** Two ids for a blended step, otherwise one. */
  frameIds: string[];
}

export function isRadarDelayed(latestTime: number, now: number): boolean {
  return now - latestTime > MAX_FRAME_AGE_MS;
}

/** The frames within `loopMinutes` of the newest. `frames` is oldest first. */
export function selectLoopFrames<Frame extends { time: number }>(frames: Frame[], loopMinutes: number): Frame[] {
  const newestTime = frames.at(-1)?.time ?? 0;
  return frames.filter(({ time }) => newestTime - time <= loopMinutes * MINUTE_MS);
}

/** One step per frame, and a blended one between frames 10 minutes apart. Longer gaps are skipped. */
export function buildTimelineSteps(observedFrames: TimelineFrame[], forecastFrames: TimelineFrame[]): TimelineStep[] {
  const steps = observedFrames.flatMap(({ id, time }, index): TimelineStep[] => {
    const nextFrame = observedFrames[index + 1];
    if (!nextFrame) return [{ time, kind: 'latest', frameIds: [id] }];
    const step: TimelineStep = { time, kind: 'observed', frameIds: [id] };
    if (Math.round((nextFrame.time - time) / STEP_INTERVAL_MS) !== 2) return [step];
    return [step, { time: (time + nextFrame.time) / 2, kind: 'blended', frameIds: [id, nextFrame.id] }];
  });
  // The server can be one frame behind the phone, so its first forecast frames may already have been observed.
  const latestTime = observedFrames.at(-1)?.time ?? Infinity;
  for (const { id, time } of forecastFrames) {
    if (time > latestTime) steps.push({ time, kind: 'forecast', frameIds: [id] });
  }
  return steps;
}

/** The step nearest to `time`, or the latest observation when `time` is null. -1 without steps. */
export function findStepIndex(steps: TimelineStep[], time: number | null): number {
  if (time === null) return steps.findIndex(({ kind }) => kind === 'latest');
  const distances = steps.map((step) => Math.abs(step.time - time));
  return distances.indexOf(Math.min(...distances));
}

export function getStepDurationMs(steps: TimelineStep[], stepIndex: number): number {
  const isHeld = steps[stepIndex]?.kind === 'latest' || stepIndex === steps.length - 1;
  return isHeld ? HOLD_DURATION_MS : STEP_DURATION_MS;
}

/** Consecutive frames alternate between two levels of the map, so their order does not depend on which loaded first. */
export function isUpperFrame({ time }: TimelineFrame): boolean {
  return Math.round(time / (2 * STEP_INTERVAL_MS)) % 2 === 1;
}

export function computeFrameOpacity(
  step: TimelineStep | undefined,
  frame: TimelineFrame,
  layerOpacity: number,
): number {
  if (!step?.frameIds.includes(frame.id)) return 0;
  if (step.kind !== 'blended') return layerOpacity;
  // These two composite to `layerOpacity` with equal weights. Two halves would be fainter, so the loop would pulse.
  return isUpperFrame(frame) ? layerOpacity / 2 : layerOpacity / (2 - layerOpacity);
}
