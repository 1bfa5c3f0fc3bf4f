import { router } from 'expo-router';

export function openStorm(stormId: string): void {
  router.navigate({ pathname: '/storms/[stormId]', params: { stormId } });
}
