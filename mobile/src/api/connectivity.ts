import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Keeps `client` connected while the app is in the foreground. Returns the unsubscribe function. */
export function maintainConnection(client: SyncClient): () => void {
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') client.connect();
    // iOS suspends background sockets without closing them.
    if (state === 'background') client.disconnect();
  });
  const unsubscribeFromNetwork = addNetworkListener(() => {
    if (AppState.currentState !== 'background') client.connect();
  });
  const unsubscribeFromStatus = client.status.subscribe(({ isOffline }) =>
    onlineManager.setOnline(!isOffline),
  );
  client.connect();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromStatus();
  };
}
