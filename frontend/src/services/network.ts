import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { serverUrl } from './serverAddress';

export interface NetworkListener {
  /** The device left a network, or joined another. */
  onChange(): void;
  /** The server answers again on the same network. */
  onReachable(): void;
}

export function watchNetwork(listener: NetworkListener): () => void {
  // Left to itself, netinfo probes a Google host.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  let last: NetInfoState | undefined;
  return NetInfo.addEventListener((state) => {
    const before = last;
    last = state;
    if (!before) return;
    if (
      state.type !== before.type ||
      state.isConnected !== before.isConnected
    ) {
      listener.onChange();
    } else if (state.isInternetReachable && !before.isInternetReachable) {
      listener.onReachable();
    }
  });
}
