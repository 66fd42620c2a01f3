import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls listener when the phone joins a network. Returns the function that unsubscribes it. */
  subscribeToReconnect(listener: () => void): () => void;
}

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo polls a Google address on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToReconnect(listener) {
      // The first event reports the current network, not a change.
      let previousType: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const hasChanged = previousType !== undefined && type !== previousType;
        previousType = type;
        if (isConnected && hasChanged) listener();
      });
    },
  };
}
