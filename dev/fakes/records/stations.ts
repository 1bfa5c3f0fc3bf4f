import type { GateReading, StationFrame, StationListing, StationScan } from '@/core/api/generated';

export const TOPEKA_STATION: StationListing = {
  id: 'KTWX',
  name: 'Topeka',
  state: 'KS',
  stateName: 'Kansas',
  lat: 38.997,
  lon: -96.233,
  status: 'online',
};

export const FIXED_STATIONS: StationListing[] = [
  { id: 'KLSX', name: 'St. Louis', state: 'MO', stateName: 'Missouri', lat: 38.699, lon: -90.683, status: 'online' },
  TOPEKA_STATION,
  { id: 'KUEX', name: 'Hastings', state: 'NE', stateName: 'Nebraska', lat: 40.321, lon: -98.442, status: 'offline' },
  { id: 'PGUA', name: 'Hagåtña', state: 'GU', stateName: 'Guam', lat: 13.454, lon: 144.808, status: 'unknown' },
];

export const EMPTY_STATIONS: StationListing[] = [];

export function buildStationFrame(time: string): StationFrame {
  const id = `${Date.parse(time) / 1000}-0-reflectivity`;
  const tileUrlTemplate = `/stations/KTWX/frames/${id}/tiles/{z}/{x}/{y}.png`;
  return {
    id,
    kind: 'station',
    stationId: 'KTWX',
    time,
    tilt: 0.5,
    product: 'reflectivity',
    tileUrlTemplate,
    rangeKm: 230,
  };
}

export const FIXED_STATION_SCAN: StationScan = {
  station: { ...TOPEKA_STATION, tilts: [0.5, 0.9, 19.5], lastScanAt: '2026-07-28T10:58:00Z' },
  frames: [buildStationFrame('2026-07-28T10:58:00Z')],
  colorStops: [
    { value: -5, color: '#8A8FB0', opacity: 0 },
    { value: 75, color: '#FFF0FF', opacity: 1 },
  ],
  isNewestVolumeUnusable: false,
};

export const FIXED_GATE_READING: GateReading = {
  status: 'measured',
  value: 57.5,
  distanceKm: 38,
  azimuthDegrees: 175,
  beamHeightKm: 0.42,
};
