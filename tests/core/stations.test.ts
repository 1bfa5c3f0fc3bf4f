import type { GateReading } from '@/core/api/generated';
import { mergeFrames } from '@/core/stations/frames';
import { buildLegend } from '@/core/stations/legend';
import { buildRangeRings } from '@/core/stations/rangeRings';
import { describeReading } from '@/core/stations/readingText';
import type { Product } from '@/core/stations/selection';
import { searchStations } from '@/core/stations/stationSearch';
import type { Units } from '@/core/units';
import { buildStationFrame, FIXED_GATE_READING, FIXED_STATIONS, TOPEKA_STATION } from '@/dev/fakes/records/stations';

const US_UNITS: Units = { temperatureUnit: 'fahrenheit', speedUnit: 'mph', precipitationUnit: 'in' };
const METRIC_UNITS: Units = { ...US_UNITS, speedUnit: 'kmh' };
const FRAME = buildStationFrame('2026-07-28T10:58:00Z');

describe('searchStations', () => {
  const listIds = (query: string, origin: typeof TOPEKA_STATION | null = null) =>
    searchStations(FIXED_STATIONS, query, origin).map(({ station }) => station.id);

  it('lists the nearest station first', () => {
    expect(listIds('', TOPEKA_STATION)).toEqual(['KTWX', 'KUEX', 'KLSX', 'PGUA']);
  });

  it('lists stations by name without a location', () => {
    expect(listIds('')).toEqual(['PGUA', 'KUEX', 'KLSX', 'KTWX']);
  });

  it.each([
    [' TOPEKA, ks ', 'KTWX'],
    ['kans', 'KTWX'],
    ['ktwx', 'KTWX'],
    ['twx', 'KTWX'],
    ['st louis', 'KLSX'],
    ['Saint Louis', 'KLSX'],
    ['hagatna', 'PGUA'],
  ])('finds %p', (query, expectedId) => {
    expect(listIds(query)).toEqual([expectedId]);
  });

  it.each(['paris', '(', '東京'])('finds nothing for %p', (query) => {
    expect(listIds(query)).toEqual([]);
  });
});

describe('describeReading', () => {
  it.each<[Product, Partial<GateReading>, Units, string]>([
    ['reflectivity', { value: 57.5 }, US_UNITS, '57.5 dBZ'],
    ['velocity', { value: -30 }, US_UNITS, '67 mph toward radar'],
    ['velocity', { value: 30 }, METRIC_UNITS, '108 km/h away from radar'],
    ['velocity', { value: 0 }, US_UNITS, '0 mph'],
    ['correlation', { value: 0.618 }, US_UNITS, '0.62 correlation'],
    ['velocity', { status: 'range_folded', value: null }, US_UNITS, 'Range folded'],
    ['reflectivity', { status: 'out_of_range', value: null }, US_UNITS, 'Not scanned here'],
  ])('words %s %j', (product, reading, units, expected) => {
    expect(describeReading({ ...FIXED_GATE_READING, ...reading }, { ...FRAME, product }, units).title).toBe(expected);
  });

  it.each([
    [US_UNITS, '24 mi S of KTWX · Beam at 1,400 ft'],
    [METRIC_UNITS, '38 km S of KTWX · Beam at 420 m'],
  ])("gives the gate's position in the user's units", (units, expected) => {
    expect(describeReading(FIXED_GATE_READING, FRAME, units).detail).toBe(expected);
  });
});

it.each([
  [US_UNITS, '−100', -44.7],
  [METRIC_UNITS, '−160', -44.4],
])("places the velocity legend's ticks at their value in m/s", (units, label, value) => {
  expect(buildLegend('velocity', [], units).ticks[0]).toEqual({ label, value: expect.closeTo(value, 1) });
});

it('draws range rings up to the edge of the sweep', () => {
  const labels = buildRangeRings(TOPEKA_STATION, 90, US_UNITS).features.map(({ properties }) => properties?.label);

  expect(labels).toEqual(['25 mi', '50 mi', 'Edge of scan']);
});

it('merges a sweep that has two ids into one frame', () => {
  const earlierFrame = buildStationFrame('2026-07-28T10:53:00Z');

  expect(mergeFrames([FRAME], [{ ...FRAME, id: 'other' }, earlierFrame])).toEqual([earlierFrame, FRAME]);
});
