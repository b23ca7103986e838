import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, NetInfo would probe a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back whenever a network call is worth another try: on reconnection, and on return to the foreground. */
export function onChanceToRetry(retry: () => void): () => void {
  let connected: boolean | null = null;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && connected === false) retry();
    connected = isConnected;
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && retry());
  return () => {
    stopNetInfo();
    foreground.remove();
  };
}
