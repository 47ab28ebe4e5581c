import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../platform/network';
import { createObservableValue } from './observableValue';

export function createNetwork(apiUrl: string): Network {
  // iOS polls this URL, which defaults to a Google server. `configure` discards earlier listeners.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });

  const online = createObservableValue(true);
  // Both fields are null while unknown, so a new connection is online before its probe answers.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    online.setValue(isConnected !== false && isInternetReachable !== false),
  );

  return { isOnline: online.getValue, subscribe: online.subscribe };
}
