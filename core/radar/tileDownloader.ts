import { getErrorStatus } from '@/core/api/errors';

import type { RadarFrame, RadarProvider } from './provider';
import { RequestBudget } from './requestBudget';
import type { CachedTile, TileCache } from './tileCache';
import { fillTileTemplate, type Tile } from './tiles';

export interface FrameRequest {
  cache: TileCache;
  frame: RadarFrame;
  tiles: Tile[];
  reservedCount: number;
  /** Stops further requests. Those already sent still finish, because they have been counted. */
  signal: AbortSignal;
}

export class TileDownloader {
  private readonly budget = new RequestBudget();
  private readonly downloadByUrl = new Map<string, Promise<void>>();

  constructor(private readonly provider: RadarProvider) {}

  /** Downloads the tiles that `cache` lacks. Returns false if any of them failed. */
  async downloadFrame(request: FrameRequest): Promise<boolean> {
    const results = await Promise.allSettled(
      request.tiles.map((tile) => this.downloadMissingTile({ ...tile, time: request.frame.time }, request)),
    );
    return results.every(({ status }) => status === 'fulfilled');
  }

  private async downloadMissingTile(tile: CachedTile, request: FrameRequest): Promise<void> {
    if (request.cache.hasTile(tile)) return;
    const url = fillTileTemplate(request.frame.tileUrlTemplate, tile);
    if (!this.downloadByUrl.has(url) && (await this.budget.acquireRequest(request.reservedCount, request.signal))) {
      this.downloadByUrl.set(url, this.downloadTile(url, tile, request.cache));
    }
    await this.downloadByUrl.get(url);
  }

  private async downloadTile(url: string, tile: CachedTile, cache: TileCache): Promise<void> {
    try {
      await cache.writeTile(tile, await this.provider.fetchTile(url));
    } catch (error) {
      if (getErrorStatus(error) === 429) this.budget.markExhausted();
      throw error;
    } finally {
      this.downloadByUrl.delete(url);
    }
  }
}
