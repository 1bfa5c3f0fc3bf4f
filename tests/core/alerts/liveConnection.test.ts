import { LiveConnection } from '@/core/alerts/liveConnection';
import { ServerPushGateway } from '@/core/alerts/pushGateway';
import { SECOND_MS } from '@/core/time';
import { createFakeSocketFactory, type FakeLiveSocket } from '@/dev/fakes/liveSocket';
import { buildPushedAlert, SEVERE_ALERT } from '@/dev/fakes/records/alerts';
import { createOnboardedCore } from '@/tests/support/alerts';

const ALERTS_MESSAGE = { type: 'alerts', alerts: [buildPushedAlert(SEVERE_ALERT)] };
const ACKNOWLEDGEMENT = { alertIds: [SEVERE_ALERT.id] };

beforeEach(() => jest.useFakeTimers().clearAllTimers());
afterEach(() => jest.restoreAllMocks());

async function openConnection() {
  const { config, session, apiClient, http } = await createOnboardedCore();
  const sockets: FakeLiveSocket[] = [];
  const connection = new LiveConnection(config.apiUrl, session, createFakeSocketFactory(sockets));
  const gateway = new ServerPushGateway(apiClient, connection);
  const handleAlerts = jest.fn();
  gateway.onReceive(handleAlerts);
  connection.openConnection();
  await jest.advanceTimersByTimeAsync(0);
  sockets[0]!.emitOpen();
  return { connection, gateway, handleAlerts, http, sockets, socket: sockets[0]! };
}

async function measureReconnectDelayMs(sockets: FakeLiveSocket[]) {
  const closeTime = Date.now();
  sockets.at(-1)!.emitClose();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closeTime;
}

describe('LiveConnection', () => {
  it('sends the token as the first message and not in the URL', async () => {
    const { socket } = await openConnection();

    expect([socket.url, socket.sentMessages]).toEqual(['wss://api.test/push/socket', [{ token: 'token-1' }]]);
  });

  it.each([
    [1, [2000, 4000, 8000, 16_000, 30_000, 30_000]],
    [0, [500, 1000, 2000, 4000, 7500, 7500]],
  ])('backs off when the random jitter is %d', async (randomValue, expectedDelaysMs) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    const { sockets } = await openConnection();
    const delaysMs = [];

    while (delaysMs.length < expectedDelaysMs.length) delaysMs.push(await measureReconnectDelayMs(sockets));

    expect(delaysMs).toEqual(expectedDelaysMs);
  });

  it('reconnects quickly again once a message has arrived', async () => {
    const { sockets } = await openConnection();
    for (let count = 0; count < 5; count++) await measureReconnectDelayMs(sockets);

    sockets.at(-1)!.emitMessage({ type: 'alerts', alerts: [] });

    expect(await measureReconnectDelayMs(sockets)).toBeLessThanOrEqual(2000);
  });

  it('replaces a socket that has gone silent', async () => {
    const { sockets } = await openConnection();

    await jest.advanceTimersByTimeAsync(48 * SECOND_MS);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('keeps a socket that the server writes to', async () => {
    const { socket } = await openConnection();

    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    socket.emitMessage({ type: 'alerts', alerts: [] });
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect(socket.isClosed).toBe(false);
  });

  it('registers again when the server rejects the token', async () => {
    const { socket, sockets } = await openConnection();

    socket.emitClose(4401);
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    sockets[1]!.emitOpen();

    expect(sockets[1]!.sentMessages).toEqual([{ token: 'token-2' }]);
  });

  it('stays closed after closeConnection', async () => {
    const { connection, sockets } = await openConnection();

    connection.closeConnection();
    await jest.runAllTimersAsync();

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  it('skips a message of an unknown type and reads the next', async () => {
    const { connection, socket } = await openConnection();
    const handleLayerChange = jest.fn();
    connection.subscribeToLayerChanges(handleLayerChange);

    socket.emitMessage({ type: 'from_a_later_release' });
    socket.emitMessage({ type: 'layer_changed', layerId: 'quakes' });

    expect(handleLayerChange.mock.calls).toEqual([['quakes']]);
  });
});

describe('ServerPushGateway', () => {
  it('acknowledges alerts from the socket once they are handled', async () => {
    const { socket } = await openConnection();

    socket.emitMessage(ALERTS_MESSAGE);
    await jest.advanceTimersByTimeAsync(0);

    expect(socket.sentMessages).toContainEqual(ACKNOWLEDGEMENT);
  });

  it('does not acknowledge alerts whose handler failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { socket, handleAlerts } = await openConnection();
    handleAlerts.mockRejectedValue(new Error('notification failed'));

    socket.emitMessage(ALERTS_MESSAGE);
    await jest.advanceTimersByTimeAsync(0);

    expect(socket.sentMessages).not.toContainEqual(ACKNOWLEDGEMENT);
  });

  it('acknowledges collected alerts over HTTP', async () => {
    const { gateway, http } = await openConnection();
    http.setHandler('POST /push/collections', () => ({ data: ALERTS_MESSAGE }));

    await gateway.collectAlerts();

    expect(http.listRequests('POST /push/acknowledgements')).toMatchObject([{ body: ACKNOWLEDGEMENT }]);
  });

  it('delivers over HTTP on a network that blocks WebSockets', async () => {
    const { sockets, handleAlerts, http } = await openConnection();
    http.setHandler('POST /push/collections', () => ({ data: ALERTS_MESSAGE }));

    for (let count = 0; count < 3; count++) await measureReconnectDelayMs(sockets);

    expect(handleAlerts.mock.calls).toEqual([[ALERTS_MESSAGE.alerts]]);
  });
});
