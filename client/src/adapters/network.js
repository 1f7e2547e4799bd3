import NetInfo from '@react-native-community/netinfo';

// On iOS the reachability check would request a Google URL every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener` with the current state and each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    return NetInfo.addEventListener(({ isConnected, type, details }) =>
      listener({
        // null means unknown, and only a connection attempt can tell.
        isConnected: isConnected !== false,
        type,
        isExpensive: details?.isConnectionExpensive ?? true,
      }),
    );
  },
};
