import { findCurrentMessage, selectWarningsInBounds } from '@/core/warnings/outlines';
import { buildRectangle, TORNADO_OUTLINE } from '@/dev/fakes/records/warnings';

it('finds a warning in a view that crosses the antimeridian', () => {
  const aleutianWarning = { ...TORNADO_OUTLINE, area: buildRectangle([-179, 51, -177, 53]) };
  expect(selectWarningsInBounds([TORNADO_OUTLINE, aleutianWarning], [175, 50, 185, 55])).toEqual([aleutianWarning]);
});

it('follows a warning to its upgrade to an emergency', () => {
  const emergency = { ...TORNADO_OUTLINE, id: `${TORNADO_OUTLINE.id}.emergency`, messageId: 'upgrade' };
  expect(findCurrentMessage([emergency], TORNADO_OUTLINE)).toBe(emergency);
});

it('does not follow a warning to its message for another area', () => {
  const otherSegment = { ...TORNADO_OUTLINE, messageId: 'other', area: buildRectangle([-94, 38, -93, 39]) };
  expect(findCurrentMessage([otherSegment], TORNADO_OUTLINE)).toBeUndefined();
});
