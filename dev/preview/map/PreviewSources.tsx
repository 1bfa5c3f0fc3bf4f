import type { GeoJSONSource, ImageSource, SourceSpecification } from 'maplibre-gl';
import {
  Children,
  cloneElement,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { MapComponents } from '@/state/mapComponents';

import { isMapMounted, useMap } from './mapContext';

/** Adds the source in a layout effect, which runs before the effects that add its layers. */
function useSource(id: string, specification: object, children: ReactNode): ReactNode {
  const map = useMap();
  const getSpecification = useEffectEvent(() => specification as SourceSpecification);

  useLayoutEffect(() => {
    map.addSource(id, getSpecification());
    return () => {
      if (!isMapMounted(map)) return;
      const layerIds = map.getLayersOrder().filter((layerId) => map.getLayer(layerId)?.source === id);
      layerIds.forEach((layerId) => map.removeLayer(layerId));
      map.removeSource(id);
    };
  }, [map, id]);

  // As on the phone, only direct children receive the source id.
  return Children.toArray(children).map((child) =>
    cloneElement(child as ReactElement<{ source: string }>, { source: id }),
  );
}

export function PreviewGeoJSONSource({
  id,
  data,
  children,
  ...options
}: ComponentProps<MapComponents['GeoJSONSource']>): ReactNode {
  const map = useMap();
  // As on the phone, the source is updated only when its serialized data changes.
  const json = typeof data === 'string' ? data : JSON.stringify(data);
  const parsedData = useMemo((): GeoJSON.GeoJSON => JSON.parse(json), [json]);
  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(id);
    if (source && source.serialize().data !== parsedData) void source.setData(parsedData);
  }, [map, id, parsedData]);
  return useSource(id, { ...options, type: 'geojson', data: parsedData }, children);
}

export function PreviewRasterSource({
  id,
  children,
  ...options
}: ComponentProps<MapComponents['RasterSource']>): ReactNode {
  return useSource(id, { ...options, type: 'raster' }, children);
}

export function PreviewImageSource({
  id,
  url,
  coordinates,
  children,
}: ComponentProps<MapComponents['ImageSource']>): ReactNode {
  const map = useMap();
  useEffect(() => {
    const source = map.getSource<ImageSource>(id);
    if (source && source.options.url !== url) source.updateImage({ url, coordinates });
  }, [map, id, url, coordinates]);
  return useSource(id, { type: 'image', url, coordinates }, children);
}
