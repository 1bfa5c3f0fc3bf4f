import type { RequestParameters } from 'maplibre-gl';

export type MapFileRequest =
  | { kind: 'openBasemap'; archiveUri: string; glyphUris: string[] }
  | { kind: 'readArchive'; parameters: Pick<RequestParameters, 'url' | 'type'> }
  | { kind: 'readAsset'; uri: string }
  | { kind: 'readImage'; cacheName: string; path: string };

export interface RequestMessage {
  id: number;
  request: MapFileRequest;
}

export type ResponseMessage = { id: number; data: unknown } | { id: number; error: unknown };
