import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from './device';

// The server may be on the local network, so internet reachability is irrelevant. By default iOS polls Google for it.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneConnectivity: Connectivity = {
  subscribeToNetwork(listener) {
    // isConnected is null while unknown.
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS delivers no network events to a suspended app.
    const unsubscribeFromForeground = phoneConnectivity.subscribeToForeground((isForeground) => {
      if (isForeground) void NetInfo.refresh();
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
    };
  },

  subscribeToForeground(listener) {
    // iOS reports 'inactive' under a system dialog or the app switcher, while the app keeps running.
    let isForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'inactive' || isForeground === (appState === 'active')) return;
      isForeground = appState === 'active';
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
