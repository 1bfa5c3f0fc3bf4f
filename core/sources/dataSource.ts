import type { z } from 'zod';

import type { Client } from '@/core/api/generated/client';

/** One kind of data that the app reads from its server. */
export interface DataSource<Data, Params = undefined> {
  /** Unique, and a valid directory name. */
  id: string;
  /** The server's change message for this layer refreshes the source. */
  layerId?: string;
  refreshIntervalMs: number;
  /** Validates the copy that is kept on disk for offline use. Without it, no copy is kept. */
  cacheSchema?: z.ZodType<Data>;
  sendRequest(options: { client: Client; signal?: AbortSignal }, params: Params): Promise<{ data: Data }>;
}

export interface SourceLoader {
  loadSource<Data, Params>(source: DataSource<Data, Params>, params: Params, signal?: AbortSignal): Promise<Data>;
}

export function createSourceLoader(client: Client): SourceLoader {
  return { loadSource: async (source, params, signal) => (await source.sendRequest({ client, signal }, params)).data };
}
