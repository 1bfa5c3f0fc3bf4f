import { computeFlightBounds, formatFlightPhase } from '@/core/flights/flight';
import { addRecentFlight } from '@/core/flights/storedFlights';
import { FIXED_FLIGHT } from '@/dev/fakes/records/flights';

const buildRecentFlights = (...idents: string[]) => idents.map((ident) => ({ ident, airline: null }));

it('frames a flight across the antimeridian the short way', () => {
  const coordinates = [
    [
      [-122, 37],
      [-180, 50],
    ],
    [
      [180, 50],
      [140, 35],
    ],
  ];

  const bounds = computeFlightBounds({
    ...FIXED_FLIGHT,
    lon: 175,
    path: null,
    route: { type: 'MultiLineString', coordinates },
  });

  expect(bounds).toEqual([140, 35, 238, 50]);
});

it.each([
  [{ verticalRateFpm: 64 }, 'In the air'],
  [{ verticalRateFpm: 1100 }, 'Climbing'],
  [{ verticalRateFpm: -900 }, 'Descending'],
  [{ isOnGround: true }, 'On the ground'],
  [{ updatedAt: '2026-07-28T10:50:00Z' }, 'Last seen'],
])('describes a flight with %j as "%s"', (changes, expected) => {
  expect(formatFlightPhase({ ...FIXED_FLIGHT, ...changes }, Date.parse(FIXED_FLIGHT.updatedAt))).toBe(expected);
});

it('moves a repeated search to the front of the recent flights', () => {
  expect(addRecentFlight(buildRecentFlights('A', 'B'), { ident: 'B', airline: null })).toEqual(
    buildRecentFlights('B', 'A'),
  );
});

it('keeps five recent flights', () => {
  const flights = addRecentFlight(buildRecentFlights('A', 'B', 'C', 'D', 'E'), { ident: 'F', airline: null });

  expect(flights).toEqual(buildRecentFlights('F', 'A', 'B', 'C', 'D'));
});
