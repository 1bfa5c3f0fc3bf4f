import { router } from 'expo-router';

export function openStationPicker(): void {
  router.navigate('/pro-radar/stations');
}
