import { formatLocalDate, formatLocalHour, selectRemainingForecast } from '@/core/forecast/remainingForecast';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { buildForecast } from '@/dev/fakes/records/forecast';

const ISSUE_TIME = Date.parse('2026-07-28T06:02:00-05:00');
const FORECAST = buildForecast(ISSUE_TIME);

it('keeps current conditions for 30 minutes', () => {
  expect(selectRemainingForecast(FORECAST, ISSUE_TIME + 30 * MINUTE_MS)?.current).toBe(FORECAST.current);
});

it('replaces older current conditions with the forecast for this hour', () => {
  expect(selectRemainingForecast(FORECAST, ISSUE_TIME + 3 * HOUR_MS)?.current?.time).toBe('2026-07-28T09:00:00-05:00');
});

it.each([
  ['2026-07-28T23:59:00-05:00', '2026-07-28'],
  ['2026-07-29T00:00:00-05:00', '2026-07-29'],
])('at %s starts with the day %s', (now, date) => {
  expect(selectRemainingForecast(FORECAST, Date.parse(now))?.days[0]?.date).toBe(date);
});

it('has no current conditions after its last hour', () => {
  expect(selectRemainingForecast(FORECAST, ISSUE_TIME + 3 * DAY_MS)).toMatchObject({ current: undefined, hours: [] });
});

it('has nothing left after its last day', () => {
  expect(selectRemainingForecast(FORECAST, ISSUE_TIME + 10 * DAY_MS)).toBeUndefined();
});

it.each([
  ['2026-07-28T00:00:00+14:00', false, '12 AM'],
  ['2026-07-28T12:00:00-11:00', false, '12 PM'],
  ['2026-07-28T16:00:00+05:30', false, '4 PM'],
  ['2026-07-28T07:00:00Z', true, '07:00'],
])('formats the hour of %s as it is at the location', (time, uses24HourClock, expected) => {
  expect(formatLocalHour(time, uses24HourClock)).toBe(expected);
});

it('formats the weekday as it is at the location', () => {
  expect(formatLocalDate('2026-07-28T00:00:00+14:00', { weekday: 'long' })).toBe('Tuesday');
});
