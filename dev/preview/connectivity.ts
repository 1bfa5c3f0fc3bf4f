import type { Unsubscribe } from '@/core/emitter';

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
  }
  listener(navigator.onLine);
  return () => controller.abort();
}
