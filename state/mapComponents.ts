import type {
  CameraProps,
  CameraRef,
  GeoJSONSourceProps,
  HeaderOptions,
  ImageSourceProps,
  ImagesProps,
  LayerProps,
  MapProps,
  MapRef,
  RasterSourceProps,
} from '@maplibre/maplibre-react-native';
import type { ReactNode, RefCallback } from 'react';

export type MapHandle = Pick<MapRef, 'queryRenderedFeatures'>;
export type CameraHandle = Pick<CameraRef, 'easeTo'>;

/** The MapLibre React Native components that the app uses, limited to the props that it uses. */
export interface MapComponents {
  Map: (props: Omit<MapProps, 'ref'> & { ref?: RefCallback<MapHandle> }) => ReactNode;
  Camera: (
    props: Pick<CameraProps, 'initialViewState' | 'minZoom' | 'maxZoom'> & { ref?: RefCallback<CameraHandle> },
  ) => ReactNode;
  GeoJSONSource: (props: Omit<GeoJSONSourceProps, 'ref' | 'onPress' | 'hitbox'> & { id: string }) => ReactNode;
  RasterSource: (props: RasterSourceProps & { id: string }) => ReactNode;
  ImageSource: (props: ImageSourceProps & { id: string; url: string }) => ReactNode;
  Layer: (props: LayerProps & { id: string; beforeId: string; style?: never }) => ReactNode;
  Images: (props: Pick<ImagesProps, 'images'> & { images: Record<string, number> }) => ReactNode;
  /** Adds a header to the map's requests whose URL matches. The same `id` replaces an earlier one. */
  addRequestHeader(options: Required<HeaderOptions>): void;
}
