import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address. Whether the office answers is for sync to find.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells at once, and on each change, whether the phone has a network. Returns the way to stop. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
