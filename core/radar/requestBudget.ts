import { MINUTE_MS } from '@/core/time';
import { waitForDelay } from '@/core/waitForDelay';

// The provider allows 100 a minute. The margin is for the index and for requests that arrive late.
const MAX_TILE_REQUESTS_PER_MINUTE = 96;

/** Keeps tile requests within the provider's limit over a sliding minute. */
export class RequestBudget {
  private requestTimes: number[] = [];

  /**
   * Waits until one request leaves `reservedCount` others available, and counts it.
   * Returns false, without counting, if `signal` aborts first.
   */
  async acquireRequest(reservedCount: number, signal: AbortSignal): Promise<boolean> {
    while (!signal.aborted) {
      const now = Date.now();
      // Math.abs also drops the times that are in the future after the phone's clock was set back.
      this.requestTimes = this.requestTimes.filter((time) => Math.abs(now - time) < MINUTE_MS);
      const blockingTime = this.requestTimes.at(reservedCount - MAX_TILE_REQUESTS_PER_MINUTE);
      if (blockingTime === undefined) {
        this.requestTimes.push(now);
        return true;
      }
      await waitForDelay(blockingTime + MINUTE_MS - now, signal);
    }
    return false;
  }

  /** Blocks requests for a minute. Other phones behind the same address can use up the provider's limit. */
  markExhausted(): void {
    this.requestTimes = new Array<number>(MAX_TILE_REQUESTS_PER_MINUTE).fill(Date.now());
  }
}
