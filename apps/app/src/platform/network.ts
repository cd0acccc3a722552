import { addNetworkStateListener } from 'expo-network';

/**
 * Calls back when the connection comes, goes or is of another kind. Android also reports each change of signal strength,
 * and on a weak signal a sync for each of those would empty the battery.
 */
export function onConnectionChange(listener: () => void): { remove: () => void } {
  let last: string | undefined;
  return addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const now = [type, isConnected, isInternetReachable].join();
    if (now !== last) listener();
    last = now;
  });
}
