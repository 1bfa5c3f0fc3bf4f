import { describeWarningPeriod, summarizeVisibleWarnings } from '@/core/warnings/warningText';
import { TORNADO_OUTLINE } from '@/dev/fakes/records/warnings';

it.each([
  ['2026-07-28T11:02:00Z', 'In effect until 06:40', '38 min left'],
  ['2026-07-28T10:54:00Z', 'In effect until 06:40', '46 min left'],
  ['2026-07-27T20:00:00Z', 'Starts Jul 28, 05:55', 'Ends Jul 28, 06:40'],
])('describes the period at %s as "%s"', (time, headline, detail) => {
  expect(describeWarningPeriod(TORNADO_OUTLINE, Date.parse(time), true)).toEqual({ headline, detail });
});

it.each([
  ['2026-07-28T11:02:00Z', 'In effect until further notice'],
  ['2026-07-27T20:00:00Z', 'Starts Jul 28, 05:55'],
])('gives an open-ended warning no end time at %s', (time, headline) => {
  const period = describeWarningPeriod({ ...TORNADO_OUTLINE, isOpenEnded: true }, Date.parse(time), true);

  expect(period).toEqual({ headline, detail: 'No end time announced' });
});

it('counts the messages of one warning once', () => {
  expect(summarizeVisibleWarnings([TORNADO_OUTLINE, { ...TORNADO_OUTLINE, messageId: 'other' }], 0)).toBe('1 in view');
});

it('does not report an empty view without the warnings that could not be drawn', () => {
  expect(summarizeVisibleWarnings([], 2)).toBe('None in view, 2 not mapped');
});
