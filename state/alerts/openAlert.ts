import { router } from 'expo-router';

export function openAlert(alertId: string): void {
  router.push({ pathname: '/alert/[alertId]', params: { alertId } });
}
