import type { LiveSocket } from '@/core/alerts/liveConnection';

type SocketEvent = { data?: string; code?: number };

/** The server's end of one live connection. */
export class FakeLiveSocket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: ((event: SocketEvent) => void) | null = null;
  onmessage: ((event: SocketEvent) => void) | null = null;
  onclose: ((event: SocketEvent) => void) | null = null;

  constructor(readonly url: string) {}

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.onopen?.({});
  }

  emitMessage(message: unknown): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code = 1006): void {
    this.onclose?.({ code });
  }
}

/** Returns a socket factory that appends each socket to `sockets`. */
export function createFakeSocketFactory(sockets: FakeLiveSocket[]): (url: string) => LiveSocket {
  return (url) => {
    const socket = new FakeLiveSocket(url);
    sockets.push(socket);
    return socket as LiveSocket;
  };
}
