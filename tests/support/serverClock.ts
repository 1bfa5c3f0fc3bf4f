import type { FakeResponse } from '@/dev/fakes/http';

export const LOCALE_ROUTE = 'PUT /devices/me/locale';

export function buildDatedResponse(serverTime: number, cacheControl = 'private, no-store'): FakeResponse {
  return { status: 204, headers: { date: new Date(serverTime).toUTCString(), 'cache-control': cacheControl } };
}
