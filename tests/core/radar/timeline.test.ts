import { buildTimelineSteps, computeFrameOpacity, isRadarDelayed, selectLoopFrames } from '@/core/radar/timeline';
import { MINUTE_MS } from '@/core/time';

const buildFrames = (...minutes: number[]) =>
  minutes.map((minute) => ({ id: String(minute), time: minute * MINUTE_MS }));
const listMinutes = (items: { time: number }[]) => items.map(({ time }) => time / MINUTE_MS);

it('gives 25 steps for two hours of frames 10 minutes apart', () => {
  expect(buildTimelineSteps(buildFrames(0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110, 120), [])).toHaveLength(25);
});

it('skips the gap of a missing frame', () => {
  expect(listMinutes(buildTimelineSteps(buildFrames(0, 10, 30), []))).toEqual([0, 5, 10, 30]);
});

it('blends nothing between frames 5 minutes apart', () => {
  expect(buildTimelineSteps(buildFrames(0, 5), []).map(({ kind }) => kind)).toEqual(['observed', 'latest']);
});

it('drops forecast frames that have since been observed', () => {
  expect(listMinutes(buildTimelineSteps(buildFrames(10), buildFrames(5, 10, 15)))).toEqual([10, 15]);
});

it('counts the loop length from the newest frame, inclusive', () => {
  expect(listMinutes(selectLoopFrames(buildFrames(0, 10, 20, 30, 40), 30))).toEqual([10, 20, 30, 40]);
});

it.each([0.3, 0.85, 1])('keeps an opacity of %d through a blended step', (opacity) => {
  const frames = buildFrames(0, 10);
  const [, blendedStep] = buildTimelineSteps(frames, []);

  const [lower = 0, upper = 0] = frames.map((frame) => computeFrameOpacity(blendedStep, frame, opacity));

  expect(upper + (1 - upper) * lower).toBeCloseTo(opacity);
});

it.each([
  [20 * MINUTE_MS, false],
  [20 * MINUTE_MS + 1, true],
])('at an age of %d ms, delayed is %s', (ageMs, expected) => {
  expect(isRadarDelayed(0, ageMs)).toBe(expected);
});
