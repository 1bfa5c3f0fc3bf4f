import type { APIRequestContext } from '@playwright/test';

import type { Coordinates } from '@/core/geo/coordinates';

import { API_URL } from './addresses';

/** Adds a warning to the stand-in feed and runs the jobs. Returns a function that removes it again. */
export async function issueTornadoWarning(request: APIRequestContext, center: Coordinates) {
  const ingestWarnings = () => request.post(`${API_URL}/dev/jobs/ingest_nws_alerts`);
  const { eventNumber } = await (await request.post(`${API_URL}/upstream/warnings/issued`, { data: center })).json();
  await ingestWarnings();
  return async () => {
    await request.delete(`${API_URL}/upstream/warnings/issued/${eventNumber}`);
    await ingestWarnings();
  };
}
