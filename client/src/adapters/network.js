import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

// On iOS the reachability check would request a Google URL every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener` with the current state and each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    return NetInfo.addEventListener(({ type, details }) =>
      listener({
        // NetInfo's own isConnected is false for a transport that it cannot name, such as satellite.
        isConnected: type !== 'none',
        type,
        isExpensive: details?.isConnectionExpensive ?? true,
        // iOS reports every Wi-Fi as free, also a hotspot or a satellite terminal.
        isCostUnknown: Platform.OS === 'ios' && type === 'wifi',
      }),
    );
  },
};
