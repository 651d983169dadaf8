// Connectivity from NetInfo: Android's own verdict, and on iOS a probe of our server.
import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../system';
import { createObservedValue } from './observedValue';

export function createPhoneConnectivity(apiUrl: string): Connectivity {
  const isOnline = createObservedValue(true);

  // configure() drops existing listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any response proves the connection; a 5xx is a server fault.
    reachabilityTest: () => Promise.resolve(true),
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    isOnline.setValue(isConnected !== false && isInternetReachable !== false)
  );

  return { isOnline: isOnline.getValue, watchOnline: isOnline.watchValue };
}
