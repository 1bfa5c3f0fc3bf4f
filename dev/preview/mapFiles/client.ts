import type { MapFileRequest, RequestMessage, ResponseMessage } from './messages';

export type SendMapFileRequest = (request: MapFileRequest) => Promise<unknown>;

/**
 * Reads the map's files on another thread, as MapLibre does on the phone.
 * On the main thread, each asynchronous step of a read would wait for a frame of software rendering.
 */
export function startMapFileWorker(): SendMapFileRequest {
  const worker = new Worker(new URL('./worker', window.location.href));
  const listenerById = new Map<number, (response: ResponseMessage) => void>();
  let requestCount = 0;
  worker.onmessage = ({ data: response }: MessageEvent<ResponseMessage>) => {
    listenerById.get(response.id)?.(response);
    listenerById.delete(response.id);
  };

  return (request) =>
    new Promise((resolve, reject) => {
      const id = requestCount++;
      listenerById.set(id, (response) => ('error' in response ? reject(response.error) : resolve(response.data)));
      worker.postMessage({ id, request } satisfies RequestMessage);
    });
}
