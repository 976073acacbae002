import type {StatusSource} from '@counterfoil/client/platform';
import NetInfo from '@react-native-community/netinfo';

export function createNetworkStatus(): StatusSource {
  // Without this, iOS polls a Google address. configure drops listeners, so it runs before any are added.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // isInternetReachable is ignored: the server may be on the shop's own network, and a sync attempt is the real test.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}
