import { z } from 'zod';

import type { DeviceSession } from '@/core/api/deviceSession';
import type { Acknowledgement, PushedAlert } from '@/core/api/generated';
import { zPendingAlerts } from '@/core/api/generated/zod.gen';
import { Emitter } from '@/core/emitter';
import { SECOND_MS } from '@/core/time';
import { waitForDelay } from '@/core/waitForDelay';

const UNAUTHORIZED_CLOSE_CODE = 4401;
// The server writes every 30 s. A socket that dies when the phone changes network reports no close.
const SILENCE_TIMEOUT_MS = 45 * SECOND_MS;
const FIRST_RECONNECT_DELAY_MS = 2 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

const serverMessageSchema = z.union([
  zPendingAlerts,
  z.object({ type: z.literal('layer_changed'), layerId: z.string() }),
]);

export type LiveSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

/** Returns undefined for a message that this release does not understand. */
function parseServerMessage(text: string): z.infer<typeof serverMessageSchema> | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The random part spreads out the phones that one server restart disconnected. */
function computeReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** (failureCount - 1), MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.25 + 0.75 * Math.random());
}

/** The WebSocket to the server, which reconnects until it is closed. */
export class LiveConnection {
  private readonly alerts = new Emitter<PushedAlert[]>();
  private readonly layerChanges = new Emitter<string>();
  private readonly failures = new Emitter<number>();
  private controller: AbortController | undefined;
  private openSocket: LiveSocket | undefined;
  private failureCount = 0;

  readonly subscribeToAlerts = this.alerts.subscribe;
  readonly subscribeToLayerChanges = this.layerChanges.subscribe;
  /** Reports the number of connections that have ended since the last message. */
  readonly subscribeToFailures = this.failures.subscribe;

  constructor(
    private readonly apiUrl: string,
    private readonly session: DeviceSession,
    private readonly createSocket: (url: string) => LiveSocket = (url) => new WebSocket(url),
  ) {}

  /** Connects now, in place of any current connection. */
  openConnection(): void {
    this.closeConnection();
    this.controller = new AbortController();
    void this.maintainConnection(this.controller.signal);
  }

  closeConnection(): void {
    this.controller?.abort();
  }

  /** Does nothing while disconnected, since the server repeats unacknowledged alerts. */
  sendAcknowledgement(acknowledgement: Acknowledgement): void {
    this.openSocket?.send(JSON.stringify(acknowledgement));
  }

  private async maintainConnection(signal: AbortSignal): Promise<void> {
    let rejectedToken: string | undefined;
    while (!signal.aborted) {
      const credentials = await this.session.getCredentials(rejectedToken).catch(() => null);
      if (credentials && !signal.aborted) {
        const closeCode = await this.runSocket(credentials.token, signal);
        if (closeCode === UNAUTHORIZED_CLOSE_CODE) rejectedToken = credentials.token;
      }
      if (signal.aborted) return;
      this.failureCount += 1;
      this.failures.emit(this.failureCount);
      await waitForDelay(computeReconnectDelayMs(this.failureCount), signal);
    }
  }

  /** Resolves when the socket has ended, with the server's close code if there is one. */
  private runSocket(token: string, signal: AbortSignal): Promise<number | undefined> {
    return new Promise((resolve) => {
      const socket = this.createSocket(`${this.apiUrl.replace(/^http/, 'ws')}/push/socket`);
      const endSocket = (closeCode?: number): void => {
        clearTimeout(silenceTimer);
        signal.removeEventListener('abort', abandonSocket);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
        this.openSocket = undefined;
        resolve(closeCode);
      };
      const abandonSocket = (): void => endSocket();
      let silenceTimer = setTimeout(abandonSocket, SILENCE_TIMEOUT_MS);

      signal.addEventListener('abort', abandonSocket);
      socket.onclose = ({ code }) => endSocket(code);
      socket.onopen = () => {
        // Proxies log URLs, so the token is the first message.
        socket.send(JSON.stringify({ token }));
        this.openSocket = socket;
      };
      socket.onmessage = ({ data }) => {
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(abandonSocket, SILENCE_TIMEOUT_MS);
        this.handleMessage(String(data));
      };
    });
  }

  private handleMessage(text: string): void {
    this.failureCount = 0;
    const message = parseServerMessage(text);
    if (message?.type === 'alerts') this.alerts.emit(message.alerts);
    if (message?.type === 'layer_changed') this.layerChanges.emit(message.layerId);
  }
}
