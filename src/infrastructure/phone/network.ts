import NetInfo from '@react-native-community/netinfo';
import { SERVER_HEADER } from '../../domain/problems';
import type { Network } from '../../services/platform';

let probedServer: string | undefined;
let watchers = 0;

/** Must come before the first listener, which would otherwise make NetInfo probe Google. */
function configure(serverUrl: string): void {
  probedServer = serverUrl;
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    // A Wi-Fi login page answers 200 too, but without our header.
    reachabilityTest: async (response) => response.headers.has(SERVER_HEADER),
    reachabilityShouldRun: () => watchers > 0,
    // Android's own verdict is about the internet, and the server may be on a private network.
    useNativeReachability: false,
  });
}

export const network: Network = {
  watch(serverUrl, onChange) {
    watchers += 1;
    // Configuring drops every listener, so a second watcher of one server must not repeat it.
    if (watchers === 1 || serverUrl !== probedServer) configure(serverUrl);

    let reported: boolean | undefined;
    const unsubscribe = NetInfo.addEventListener(({ isInternetReachable }) => {
      // It is null or undefined while a probe is under way.
      if (typeof isInternetReachable !== 'boolean' || isInternetReachable === reported) return;
      reported = isInternetReachable;
      onChange(isInternetReachable);
    });

    return () => {
      unsubscribe();
      watchers -= 1;
      // NetInfo goes on probing with no listener left, until it is configured again.
      if (watchers === 0) configure(serverUrl);
    };
  },
};
