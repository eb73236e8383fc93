import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// It would otherwise ask a host of Google's whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the network changes or the user returns: the moments to try the server again. */
export function onWake(callback: () => void): () => void {
  const appState = AppState.addEventListener('change', (state) => state === 'active' && callback());
  const stopWatchingNetwork = NetInfo.addEventListener(callback);

  return () => {
    appState.remove();
    stopWatchingNetwork();
  };
}
