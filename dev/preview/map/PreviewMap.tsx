import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapProps, PixelPointBounds } from '@maplibre/maplibre-react-native';
import { Map as MapLibreMap, type QueryRenderedFeaturesOptions } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentProps,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import type { MapComponents, MapHandle } from '@/state/mapComponents';

import { MapContext } from './mapContext';
import { listenForPresses } from './pressEvents';
import { transformRequest } from './requestHeaders';

// Without isolation, maplibre-gl's elements draw above sheets.
const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };

function wrapEvent<Payload>(nativeEvent: Payload): NativeSyntheticEvent<Payload> {
  return { nativeEvent } as NativeSyntheticEvent<Payload>;
}

/** Without a GPU, the main thread waits for each visible frame, and the first ones show only the background. */
function hideUntilFirstTile(map: MapLibreMap): void {
  const { style } = map.getCanvas();
  style.visibility = 'hidden';
  const subscription = map.on('sourcedata', ({ tile }) => {
    if (!tile) return;
    style.visibility = '';
    subscription.unsubscribe();
  });
}

function createMap(container: HTMLElement, getProps: () => Omit<MapProps, 'ref'>): MapLibreMap {
  const { mapStyle, dragPan } = getProps();
  const map = new MapLibreMap({
    container,
    // After any change, maplibre-gl would redraw for 300 ms to transition its default sky and to fade labels.
    style: { sky: {}, ...(typeof mapStyle === 'string' ? JSON.parse(mapStyle) : mapStyle) },
    fadeDuration: 0,
    interactive: dragPan,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    transformRequest,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  hideUntilFirstTile(map);

  map.on('moveend', ({ originalEvent }) => {
    const bounds = map.getBounds();
    getProps().onRegionDidChange?.(
      wrapEvent({
        center: map.getCenter().toArray(),
        zoom: map.getZoom(),
        bearing: 0,
        pitch: 0,
        bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
        animated: false,
        userInteraction: originalEvent !== undefined,
      }),
    );
  });
  const reportFrame = (): void => {
    const { onDidFinishRenderingFrame, onDidFinishRenderingFrameFully } = getProps();
    (map.isStyleLoaded() ? onDidFinishRenderingFrameFully : onDidFinishRenderingFrame)?.(wrapEvent(null));
  };
  map.on('render', reportFrame);
  // Software rendering can take most of a second to draw the next frame.
  map.on('sourcedataloading', reportFrame);
  listenForPresses(
    map,
    (event) => getProps().onPress?.(wrapEvent(event)),
    (event) => getProps().onLongPress?.(wrapEvent(event)),
  );
  return map;
}

export function PreviewMap({ ref, ...props }: ComponentProps<MapComponents['Map']>): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current, () => getProps());
    window.previewMaps.push(map);
    void map.once('style.load', () => setLoadedMap(map));
    return () => {
      window.previewMaps = window.previewMaps.filter((otherMap) => otherMap !== map);
      map.remove();
    };
  }, []);

  // Runs after the children's effects, so the camera is already at its initial position.
  useEffect(() => {
    if (loadedMap) getProps().onDidFinishLoadingStyle?.(wrapEvent(null));
  }, [loadedMap]);

  useImperativeHandle(ref, () => {
    const queryRenderedFeatures = async (
      bounds: PixelPointBounds,
      options: QueryRenderedFeaturesOptions,
    ): Promise<GeoJSON.Feature[]> => loadedMap?.queryRenderedFeatures(bounds, options) ?? [];
    return { queryRenderedFeatures } as MapHandle;
  });

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      {loadedMap && <MapContext value={loadedMap}>{props.children}</MapContext>}
    </div>
  );
}
