import type { APIRequestContext } from '@playwright/test';

import { API_URL } from './addresses';

const OPTIONS = { failOnStatusCode: true };

/** Resets the stand-in's catalogue, adds `quakes` to it and ingests the result. */
export async function setAddedQuakes(request: APIRequestContext, quakes: object[]) {
  await request.put(`${API_URL}/upstream/quakes/events`, { ...OPTIONS, data: {} });
  for (const data of quakes) await request.post(`${API_URL}/upstream/quakes/events`, { ...OPTIONS, data });
  await request.post(`${API_URL}/dev/jobs/ingest_usgs_quakes`, OPTIONS);
}

/** Replaces the warnings issued through the stand-in's controls and ingests the result. */
export async function setIssuedWarnings(request: APIRequestContext, warnings: object[]) {
  await request.delete(`${API_URL}/upstream/warnings/issued`, OPTIONS);
  for (const data of warnings) await request.post(`${API_URL}/upstream/warnings/issued`, { ...OPTIONS, data });
  await request.post(`${API_URL}/dev/jobs/ingest_nws_alerts`, OPTIONS);
}
