import { router } from 'expo-router';

/** After a purchase, Upgrade gives way to `nextPath`, or else returns to the screen that opened it. */
export function openUpgrade(nextPath?: string): void {
  router.navigate({ pathname: '/upgrade', params: nextPath ? { next: nextPath } : {} });
}

export function openProRadar(isPremium: boolean): void {
  if (isPremium) router.navigate('/pro-radar');
  else openUpgrade('/pro-radar');
}
