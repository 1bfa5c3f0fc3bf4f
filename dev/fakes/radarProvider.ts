import { MINUTE_MS, SECOND_MS } from '@/core/time';

import type { FakeHttp } from './http';

export const FAKE_RADAR_HOST = 'https://radar.test';
export const RADAR_INDEX_ROUTE = 'GET /public/weather-maps.json';
export const RADAR_TILE_ROUTE = /^GET \/v2\/radar\//;
export const COVERAGE_TILE_ROUTE = /^GET \/v2\/coverage\//;

const FRAME_INTERVAL_MS = 10 * MINUTE_MS;
const FRAME_COUNT = 13;
const TRANSPARENT_PIXEL_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=';

export function buildPngBody(): ArrayBuffer {
  return Uint8Array.from(atob(TRANSPARENT_PIXEL_BASE64), (character) => character.charCodeAt(0)).buffer;
}

export function listFrameTimes(now: number): number[] {
  const newestTime = Math.floor(now / FRAME_INTERVAL_MS) * FRAME_INTERVAL_MS;
  return Array.from({ length: FRAME_COUNT }, (_, index) => newestTime - (FRAME_COUNT - 1 - index) * FRAME_INTERVAL_MS);
}

export function buildRadarIndexBody(frameTimes: number[]): unknown {
  const past = frameTimes.map((time) => ({ time: time / SECOND_MS, path: `/v2/radar/${time.toString(16)}` }));
  return { host: FAKE_RADAR_HOST, radar: { past } };
}

/** Answers in the provider's format, with frames up to the current time. */
export function setRadarHandlers(http: FakeHttp): void {
  http.setHandler(RADAR_INDEX_ROUTE, () => ({ data: buildRadarIndexBody(listFrameTimes(Date.now())) }));
  http.setHandler(RADAR_TILE_ROUTE, () => ({ data: buildPngBody() }));
  http.setHandler(COVERAGE_TILE_ROUTE, () => ({ data: buildPngBody() }));
}
