import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../connectivity';

export function createConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  // An unknown state counts as online, so that a request is at least tried.
  let isOnline = true;

  // By default NetInfo polls a third-party host to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(state => {
    const isConnected = state.isConnected !== false;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener(isConnected));
    }
  });

  return {
    isOnline: () => isOnline,
    addListener: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
