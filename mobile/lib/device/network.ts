import NetInfo from '@react-native-community/netinfo';

// By default NetInfo pings one of Google's servers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device gains, loses or changes its network. */
export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
