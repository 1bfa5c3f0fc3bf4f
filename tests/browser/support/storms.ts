import type { Page } from '@playwright/test';

import type { StormSummary } from '@/core/api/generated';
import { zStormsResponse } from '@/core/api/generated/zod.gen';

import { API_URL } from './addresses';

/** Ingests the agency's stand-in feed and returns its storm, whose id depends on the year. */
export async function fetchStorm(page: Page, agency: StormSummary['agency']) {
  await page.request.post(`${API_URL}/dev/jobs/ingest_${agency.toLowerCase()}_storms`);
  const response = await page.request.get(`${API_URL}/layers/storms`);
  return zStormsResponse.parse(await response.json()).storms.find((storm) => storm.agency === agency)!;
}
