import type { HeaderOptions } from '@maplibre/maplibre-react-native';
import type { RequestParameters } from 'maplibre-gl';

const headerById = new Map<string, Required<HeaderOptions>>();

export function addRequestHeader(header: Required<HeaderOptions>): void {
  headerById.set(header.id, header);
}

export function transformRequest(url: string): RequestParameters {
  const headers = [...headerById.values()].filter(({ match }) => new RegExp(match).test(url));
  return { url, headers: Object.fromEntries(headers.map(({ name, value }) => [name, value])) };
}
