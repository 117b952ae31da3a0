import type NetInfoModule from '@react-native-community/netinfo';
import type { Platform } from '../types/platform';

/** Where the system gives no verdict, netinfo would ask Google. It asks our server, or nobody. */
export function probeOnly(netInfo: typeof NetInfoModule, address: string | null): void {
  netInfo.configure({
    reachabilityShouldRun: () => address !== null,
    reachabilityUrl: `${address}/time`,
    reachabilityTest: async ({ ok }) => ok,
  });
}

export function watchNetwork(netInfo: typeof NetInfoModule): Platform['watchNetwork'] {
  return (listener) =>
    void netInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected === true && isInternetReachable !== false),
    );
}
