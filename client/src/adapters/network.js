import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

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
        // iOS reports every Wi-Fi as free, also a hotspot or a satellite terminal.
        isCostUnknown: Platform.OS === 'ios' && type === 'wifi',
      }),
    );
  },
};
