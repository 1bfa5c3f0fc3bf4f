import { formatAltitudeRange, formatHazard, formatUtcTime, formatValidity } from '@/core/aviation/advisories';
import { computeAirportRequestBounds, formatAirportWind, formatVisibility } from '@/core/aviation/airports';
import type { Units } from '@/core/units';
import { CONVECTIVE_SIGMET, ICING_AIRMET, TOPEKA_AIRPORT } from '@/dev/fakes/records/aviation';

const US_UNITS: Units = { temperatureUnit: 'fahrenheit', speedUnit: 'mph', precipitationUnit: 'in' };

describe('advisories', () => {
  it.each([
    [{ altLowFt: 0, altHighFt: 17_000 }, 'Surface to 17,000 ft'],
    [{ altLowFt: 18_000, altHighFt: 39_000 }, 'FL180 to FL390'],
    [{ altLowFt: null, altHighFt: 38_000 }, 'Up to FL380'],
    [{ altLowFt: null, altHighFt: 45_000, isTopAbove: true }, 'Tops above FL450'],
    [{ altLowFt: 24_000, altHighFt: null }, 'FL240 and above'],
    [{ altLowFt: 6000, isBaseFreezingLevel: true }, 'Freezing level (lowest: 6,000 ft) to FL220'],
    [{ altLowFt: null, altHighFt: null }, 'Not stated'],
  ])('formats the altitudes %j as "%s"', (altitudes, expected) => {
    expect(formatAltitudeRange({ ...ICING_AIRMET, ...altitudes })).toBe(expected);
  });

  it.each([
    ['TS', 'EMBD', 'Embedded thunderstorms'],
    ['TURB', 'SEV MTW', 'Severe turbulence'],
    ['VA', 'ERUPTION MT SEMERU', 'Volcanic ash'],
    ['UNKNOWN', null, 'Flight hazard'],
  ])('formats the hazard %s with the qualifier %s as "%s"', (hazard, qualifier, expected) => {
    expect(formatHazard({ ...CONVECTIVE_SIGMET, hazard, qualifier })).toBe(expected);
  });

  it('formats the date and time in UTC', () => {
    expect(formatUtcTime('2026-07-28T19:05:00-05:00')).toBe('Jul 29, 00:05');
  });

  it.each([
    ['In effect for another 55 min', CONVECTIVE_SIGMET],
    ['Starts in 20 min', { ...CONVECTIVE_SIGMET, validFrom: '2026-07-28T11:20:00Z' }],
    ['Forecast for 1 h from now', ICING_AIRMET],
  ])('describes the validity as "%s"', (expected, advisory) => {
    expect(formatValidity(advisory, Date.parse('2026-07-28T11:00:00Z'))).toBe(expected);
  });
});

describe('airports', () => {
  it('requests the same bounds after a short pan', () => {
    expect(computeAirportRequestBounds([-97, 37, -94, 41])).toEqual(computeAirportRequestBounds([-96, 38, -93, 42]));
  });

  it('wraps request bounds at the antimeridian', () => {
    expect(computeAirportRequestBounds([178, -19, 182, -16])).toEqual({
      west: 175,
      south: -20,
      east: -175,
      north: -15,
    });
  });

  it.each([
    [{ windFromDeg: 50, windKt: 16, gustKt: 25 }, '050° at 16 kt, gusts 25'],
    [{ windFromDeg: null, windKt: 3, gustKt: null }, 'Variable at 3 kt'],
    [{ windFromDeg: null, windKt: 0, gustKt: null }, 'Calm'],
    [{ windFromDeg: null, windKt: null, gustKt: null }, 'Not reported'],
  ])('formats the wind %j as "%s"', (wind, expected) => {
    expect(formatAirportWind({ ...TOPEKA_AIRPORT, ...wind })).toBe(expected);
  });

  it.each([
    [10, true, 'mph', '10+ mi'],
    [0.25, false, 'mph', '0.25 mi'],
    [1.24, false, 'kmh', '2 km'],
    [2.49, false, 'kmh', '4 km'],
  ] as const)(
    'formats a visibility of %d mi (lower bound: %s, %s) as "%s"',
    (visibilityMi, isVisibilityAbove, speedUnit, expected) => {
      const airport = { ...TOPEKA_AIRPORT, visibilityMi, isVisibilityAbove };

      expect(formatVisibility(airport, { ...US_UNITS, speedUnit })).toBe(expected);
    },
  );
});
