import { create as createAxios, isAxiosError, type AxiosInstance } from 'axios';

import type { DeviceSession } from './deviceSession';
import { createClient, type Client } from './generated/client';

const BEARER_PREFIX = 'Bearer ';

export function createAnonymousClient(http: AxiosInstance, apiUrl: string): Client {
  const { adapter, timeout } = http.defaults;
  return createClient({ axios: createAxios({ adapter, timeout }), baseURL: apiUrl, throwOnError: true });
}

/** Sends the device token to the endpoints that need it, and registers again if the server rejects it. */
export function createDeviceClient(http: AxiosInstance, apiUrl: string, session: DeviceSession): Client {
  const client = createAnonymousClient(http, apiUrl);
  client.setConfig({ auth: async () => (await session.getCredentials()).token });
  client.instance.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config?.headers.has('Authorization')) {
      throw error;
    }
    const rejectedToken = String(error.config.headers.get('Authorization')).slice(BEARER_PREFIX.length);
    const { token } = await session.getCredentials(rejectedToken);
    error.config.headers.set('Authorization', BEARER_PREFIX + token);
    // `http` has no interceptor, so a second rejection is final.
    return http.request(error.config);
  });
  return client;
}
