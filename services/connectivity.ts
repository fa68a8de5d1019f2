import NetInfo from '@react-native-community/netinfo';

export type Connectivity = {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

export function createConnectivity(): Connectivity {
  // The default reachability probe would contact a third-party host, and its result is unused.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
