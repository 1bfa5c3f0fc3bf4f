import { isInUnitedStates } from '@/core/geo/unitedStates';
import { useMapViewport } from '@/state/mainMap';

export function useIsViewOutsideUnitedStates(): boolean {
  const viewport = useMapViewport();
  return viewport !== null && !isInUnitedStates(viewport.center);
}
