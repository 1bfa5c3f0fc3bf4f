import { DAY_MS, formatAge, formatClockTime, formatTimestamp, HOUR_MS, MINUTE_MS } from '@/core/time';

const NOW = Date.parse('2026-07-28T11:02:00Z');

it('writes midnight as 00:00 on a 24-hour clock', () => {
  expect(formatClockTime('2026-07-28T00:00:00Z', true, 'UTC')).toBe('00:00');
});

it('adds the date to a time that is not today', () => {
  expect(formatTimestamp(NOW - DAY_MS, NOW, true)).toBe('Jul 27, 06:02');
});

it.each([
  [-MINUTE_MS, 'just now'],
  [HOUR_MS - 1, '59 min ago'],
  [HOUR_MS, '1 h ago'],
  [2 * DAY_MS, '2 days ago'],
])('writes an age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatAge(NOW - ageMs, NOW)).toBe(expected);
});
