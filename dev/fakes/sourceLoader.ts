import type { DataSource, SourceLoader } from '@/core/sources/dataSource';
import { waitForDelay } from '@/core/waitForDelay';

import { buildRequestError } from './http';

type SourceReference = { id: string };

/** The fake for every data source. `records/` has their fixed and empty data. A source without data is unreachable. */
export class FakeSourceLoader implements SourceLoader {
  readonly requests: { sourceId: string; params: unknown }[] = [];
  private readonly resultById = new Map<string, { data: unknown } | { errorCode: string }>();
  private readonly delayMsById = new Map<string, number>();

  setData<Data, Params>(source: DataSource<Data, Params>, data: Data): void {
    this.resultById.set(source.id, { data });
  }

  setFailure(source: SourceReference, errorCode = 'unreachable'): void {
    this.resultById.set(source.id, { errorCode });
  }

  setDelay(source: SourceReference, delayMs: number): void {
    this.delayMsById.set(source.id, delayMs);
  }

  countRequests(source: SourceReference): number {
    return this.requests.filter(({ sourceId }) => sourceId === source.id).length;
  }

  async loadSource<Data, Params>(
    source: DataSource<Data, Params>,
    params: Params,
    signal?: AbortSignal,
  ): Promise<Data> {
    this.requests.push({ sourceId: source.id, params });
    const delayMs = this.delayMsById.get(source.id);
    if (delayMs) await waitForDelay(delayMs, signal);
    const result = this.resultById.get(source.id) ?? { errorCode: 'unreachable' };
    if ('errorCode' in result) throw buildRequestError(result.errorCode);
    return result.data as Data;
  }
}
