import { Emitter } from './emitter';

/** Whether a map has loaded its tiles. MapLibre reports this with each frame, for all sources together. */
export class MapLoadStatus {
  private readonly loads = new Emitter();
  isLoading = true;
  hasLoadedOnce = false;

  /** The listener is called each time that the map finishes loading. */
  readonly subscribeToLoad = this.loads.subscribe;

  readonly reportFrame = (isLoadingTiles: boolean): void => {
    const hasFinished = this.isLoading && !isLoadingTiles;
    this.isLoading = isLoadingTiles;
    if (!hasFinished) return;
    this.hasLoadedOnce = true;
    this.loads.emit();
  };
}
