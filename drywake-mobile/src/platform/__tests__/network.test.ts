import { expect, test, vi } from 'vitest';
import { probeOnly, watchNetwork } from '../network';

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: null, isInternetReachable: null }, false],
])('netinfo state %j maps to online=%s', (state, expectedOnline) => {
  const listener = vi.fn();
  watchNetwork({ addEventListener: (emitState) => emitState(state) })(listener);
  expect(listener).toHaveBeenCalledWith(expectedOnline);
});

test('the reachability probe is disabled without a server address', () => {
  const netInfo = { configure: vi.fn() };
  probeOnly(netInfo, null);
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
