import { POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import { readNearbyResponses, selectNearbyData } from '@/core/sources/nearbyResponses';
import { writeCachedData } from '@/core/sources/sourceCache';
import { createMemoryFileCache } from '@/dev/fakes/storage';

const CENTER = { lat: 39, lon: -95.678 };
const RADIUS_KM = 5;

/** A latitude of 39.01 is about 1 km from `CENTER`. */
function buildResponse(lat: number, clockTime = '11:00') {
  return { point: { ...CENTER, lat }, data: { updatedAt: `2026-07-28T${clockTime}:00Z`, warnings: [] } };
}

describe('selectNearbyData', () => {
  const exactResponse = buildResponse(39);

  it('prefers a newer response nearby to an older one at the center', () => {
    const newerResponse = buildResponse(39.004, '11:01');

    expect(selectNearbyData([exactResponse, newerResponse], CENTER, RADIUS_KM)).toBe(newerResponse.data);
  });

  it('prefers the center to a response 3 km away that is one minute newer', () => {
    const responses = [buildResponse(39.03, '11:01'), exactResponse];

    expect(selectNearbyData(responses, CENTER, RADIUS_KM)).toBe(exactResponse.data);
  });

  it('ignores a response outside the radius', () => {
    expect(selectNearbyData([buildResponse(39.05)], CENTER, RADIUS_KM)).toBeUndefined();
  });
});

describe('readNearbyResponses', () => {
  async function readFile(content: string) {
    const files = createMemoryFileCache();
    await files.writeFile('source-pointWarnings/_lat_39.001_lon_-95.678_.json', content);
    return readNearbyResponses(files, POINT_WARNINGS_SOURCE, CENTER, RADIUS_KM);
  }

  it('reads a file with the name and content that earlier releases wrote', async () => {
    expect(await readFile('{"updatedAt":"2026-07-28T11:00:00Z","warnings":[]}')).toEqual([buildResponse(39.001)]);
  });

  it('skips a corrupt file', async () => {
    expect(await readFile('{"updatedAt":')).toEqual([]);
  });

  it('reads the nearest file and the three most recent within the radius', async () => {
    const files = createMemoryFileCache();
    for (const { point, data } of [39.001, 39.002, 39.003, 39.004, 39.005, 40].map((lat) => buildResponse(lat))) {
      await writeCachedData(files, POINT_WARNINGS_SOURCE, point, data);
    }

    const responses = await readNearbyResponses(files, POINT_WARNINGS_SOURCE, CENTER, RADIUS_KM);

    expect(responses.map(({ point }) => point.lat)).toEqual([39.001, 39.003, 39.004, 39.005]);
  });
});
