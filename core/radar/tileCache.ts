import { Emitter } from '@/core/emitter';
import type { FileCache } from '@/core/storage/fileCache';
import { MINUTE_MS } from '@/core/time';

import { fillTileTemplate, type Tile } from './tiles';

export interface CachedTile extends Tile {
  time: number;
}

// Eight views of the longest loop.
export const MAX_CACHED_TILE_COUNT = 624;
// Measured from the newest tile instead of the clock, so that the last loop survives any time offline.
const RETENTION_MS = 150 * MINUTE_MS;
const FILE_NAME_PATTERN = /^(\d+)_(\d+)_(\d+)_(\d+)\.png$/;

/** Tiles on disk. The file names are the only index, so the two cannot disagree after a crash. */
export class TileCache {
  private readonly changes = new Emitter();
  /** Least recently written first. */
  private tiles: readonly CachedTile[] = [];

  readonly subscribe = this.changes.subscribe;
  readonly getTiles = (): readonly CachedTile[] => this.tiles;

  constructor(
    private readonly files: FileCache,
    private readonly directory: string,
  ) {}

  /** Call it whenever the map appears: the system can delete cached files while the app is in the background. */
  async scanDirectory(): Promise<void> {
    const names = await this.files.listFiles(this.directory);
    this.tiles = names.flatMap((name) => {
      const [, time, z, x, y] = FILE_NAME_PATTERN.exec(name) ?? [];
      return time ? [{ time: Number(time), z: Number(z), x: Number(x), y: Number(y) }] : [];
    });
    this.changes.emit();
  }

  getUriTemplate(time: number): string {
    return this.files.getUri(this.getPathTemplate(time));
  }

  hasTile({ time, z, x, y }: CachedTile): boolean {
    return this.tiles.some((tile) => tile.time === time && tile.z === z && tile.x === x && tile.y === y);
  }

  readTile(tile: CachedTile): Promise<Uint8Array> {
    return this.files.readBytes(this.getPath(tile));
  }

  async writeTile(tile: CachedTile, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    await this.files.writeFile(this.getPath(tile), bytes);
    const allTiles = this.hasTile(tile) ? this.tiles : [...this.tiles, tile];
    const keptTiles = new Set(
      allTiles.filter(({ time }) => time >= tile.time - RETENTION_MS).slice(-MAX_CACHED_TILE_COUNT),
    );
    this.tiles = [...keptTiles];
    this.changes.emit();
    const evictedTiles = allTiles.filter((cachedTile) => !keptTiles.has(cachedTile));
    await Promise.all(evictedTiles.map((evictedTile) => this.files.deleteFile(this.getPath(evictedTile))));
  }

  private getPathTemplate(time: number): string {
    return `${this.directory}/${time}_{z}_{x}_{y}.png`;
  }

  private getPath(tile: CachedTile): string {
    return fillTileTemplate(this.getPathTemplate(tile.time), tile);
  }
}
