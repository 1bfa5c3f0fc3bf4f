/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timer = setTimeout(finishWaiting, signal?.aborted ? 0 : delayMs);
    signal?.addEventListener('abort', finishWaiting);
  });
}
