import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { resolveCameraTarget, type CameraTarget } from '@/core/geo/cameraTarget';
import type { CameraPosition, Viewport } from '@/core/geo/viewport';
import { useTheme } from '@/theme';

import { MapCanvas, type MapGestureProps } from './MapCanvas';
import { MAP_PALETTES } from './style/palettes';

interface WeatherMapProps extends MapGestureProps {
  /** The camera moves whenever this is a new object, so memoize it. Null delays the first render of the map. */
  target: CameraTarget | null;
  onViewportChange?(viewport: Viewport): void;
}

interface CameraState {
  target: CameraTarget;
  targetPosition: CameraPosition;
  currentPosition: CameraPosition;
}

/** The base map, filling its parent. `children` are MapLibre sources and layers. Show `MapAttribution` over it. */
export function WeatherMap({ target, onViewportChange, ...canvasProps }: WeatherMapProps): ReactNode {
  const { scheme } = useTheme();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [camera, setCamera] = useState<CameraState>();

  if (layout && target && target !== camera?.target) {
    const targetPosition = resolveCameraTarget(target, layout);
    setCamera({ target, targetPosition, currentPosition: targetPosition });
  }

  const currentPosition = camera?.currentPosition;
  const reportViewport = useEffectEvent((viewport: Viewport) => onViewportChange?.(viewport));
  useEffect(() => {
    if (currentPosition && layout) reportViewport({ ...currentPosition, width: layout.width, height: layout.height });
  }, [currentPosition, layout]);

  // A hidden tab can report an empty layout.
  const handleLayout = (newLayout: LayoutRectangle): void => {
    if (newLayout.width > 0 && newLayout.height > 0) setLayout(newLayout);
  };

  return (
    <View
      testID="weather-map"
      onLayout={({ nativeEvent }) => handleLayout(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, { backgroundColor: MAP_PALETTES[scheme].land }]}
    >
      {camera && (
        // Changing the style of a mounted map can crash Android, so each scheme gets its own instance.
        <MapCanvas
          {...canvasProps}
          key={scheme}
          currentPosition={camera.currentPosition}
          targetPosition={camera.targetPosition}
          onPositionChange={(position) => setCamera((state) => state && { ...state, currentPosition: position })}
        />
      )}
    </View>
  );
}
