import type { PressEvent } from '@maplibre/maplibre-react-native';
import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';

const LONG_PRESS_DURATION_MS = 500;

type PressListener = (event: PressEvent) => void;

function convertEvent({ lngLat, point }: MapMouseEvent): PressEvent {
  return { lngLat: lngLat.toArray(), point: [point.x, point.y] };
}

/** maplibre-gl has no long press, so this times one. A right click also counts as one. */
export function listenForPresses(map: MapLibreMap, onPress: PressListener, onLongPress: PressListener): void {
  let pressStartTime = 0;
  map.on('mousedown', ({ originalEvent }) => {
    pressStartTime = originalEvent.timeStamp;
  });
  map.on('click', (event) => {
    const isLongPress = event.originalEvent.timeStamp - pressStartTime >= LONG_PRESS_DURATION_MS;
    (isLongPress ? onLongPress : onPress)(convertEvent(event));
  });
  map.on('contextmenu', (event) => onLongPress(convertEvent(event)));
}
