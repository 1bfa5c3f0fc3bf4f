import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { subscribeToConnectivity } from '@/platform/connectivity';

const { addEventListener, configure } = jest.mocked(NetInfo);

it("disables NetInfo's requests to a third-party host", () => {
  subscribeToConnectivity(jest.fn());

  expect(configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [null, true],
  [false, false],
])('takes isConnected: %s as online: %s', (isConnected, expected) => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);

  addEventListener.mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
