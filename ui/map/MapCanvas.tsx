import type { PressEvent, ViewStateChangeEvent } from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_ZOOM, MIN_ZOOM } from '@/core/geo/cameraTarget';
import { convertToLonLat, type Coordinates } from '@/core/geo/coordinates';
import type { CameraPosition } from '@/core/geo/viewport';
import { useBasemap } from '@/state/basemap';
import type { CameraHandle, MapHandle } from '@/state/mapComponents';
import { useMapComponents } from '@/state/services';
import { useTheme } from '@/theme';

import { convertMapPosition, queryMapPress, type MapPress } from './mapPress';
import { buildBaseStyle } from './style/baseStyle';

const CAMERA_DURATION_MS = 500;
const CLUSTER_ZOOM_STEP = 2;

export interface MapGestureProps extends PropsWithChildren {
  /** False for a map inside a scrolling screen. */
  isInteractive?: boolean;
  maxZoom?: number;
  onPress?(press: MapPress): void;
  onLongPress?(coordinates: Coordinates): void;
  /** Called when the user starts and stops moving the camera. */
  onUserMove?(): void;
  /** Called for every drawn frame, so it must not set state. */
  onRenderFrame?(isLoadingTiles: boolean): void;
}

interface MapCanvasProps extends MapGestureProps {
  currentPosition: CameraPosition;
  /** The camera moves when this changes. */
  targetPosition: CameraPosition;
  onPositionChange(position: CameraPosition): void;
}

/** One MapLibre instance with one style. */
export function MapCanvas({
  currentPosition,
  targetPosition,
  isInteractive = true,
  maxZoom = MAX_ZOOM,
  onPositionChange,
  onPress,
  onLongPress,
  onUserMove,
  onRenderFrame,
  children,
}: MapCanvasProps): ReactNode {
  const { Map, Camera } = useMapComponents();
  const basemap = useBasemap();
  const { scheme } = useTheme();
  // `Map` would serialize an object on every render.
  const mapStyle = useMemo(() => JSON.stringify(buildBaseStyle(basemap, scheme)), [basemap, scheme]);
  const [initialViewState] = useState({ center: convertToLonLat(currentPosition.center), zoom: currentPosition.zoom });
  const [isLoaded, setIsLoaded] = useState(false);
  const mapRef = useRef<MapHandle>(null);
  const cameraRef = useRef<CameraHandle>(null);
  const appliedTarget = useRef(targetPosition);
  const duration = useReducedMotion() ? 0 : CAMERA_DURATION_MS;

  useEffect(() => {
    if (!isLoaded || appliedTarget.current === targetPosition) return;
    appliedTarget.current = targetPosition;
    cameraRef.current?.easeTo({ center: convertToLonLat(targetPosition.center), zoom: targetPosition.zoom, duration });
  }, [isLoaded, targetPosition, duration]);

  const handleRegionChange = ({ center, zoom, userInteraction }: ViewStateChangeEvent): void => {
    // Before it has loaded, the native map reports its default camera at 0, 0.
    if (isLoaded) onPositionChange({ center: convertMapPosition(center), zoom });
    if (userInteraction) onUserMove?.();
  };

  const handlePress = async (event: PressEvent): Promise<void> => {
    if (!mapRef.current || !onPress) return;
    const { hasCluster, ...press } = await queryMapPress(mapRef.current, event);
    if (!hasCluster) return onPress(press);
    onUserMove?.();
    // iOS ignores a center beyond ±180°, so this uses the wrapped coordinates.
    const center = convertToLonLat(press.coordinates);
    cameraRef.current?.easeTo({ center, zoom: currentPosition.zoom + CLUSTER_ZOOM_STEP, duration });
  };

  return (
    <Map
      testID="map"
      ref={(map) => {
        mapRef.current = map;
      }}
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      // Tile selection and wind streamlines assume that north is up.
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      // A surface view ignores its parent's rounded corners and lags behind a scrolling screen.
      androidView={isInteractive ? 'surface' : 'texture'}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onDidFinishRenderingFrame={() => onRenderFrame?.(true)}
      onDidFinishRenderingFrameFully={() => onRenderFrame?.(false)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserMove?.()}
      onRegionDidChange={({ nativeEvent }) => handleRegionChange(nativeEvent)}
      // The query rejects if the map unmounts before it answers.
      onPress={({ nativeEvent }) => void handlePress(nativeEvent).catch(console.warn)}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertMapPosition(nativeEvent.lngLat))}
    >
      <Camera
        ref={(camera) => {
          cameraRef.current = camera;
        }}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={maxZoom}
      />
      {children}
    </Map>
  );
}
