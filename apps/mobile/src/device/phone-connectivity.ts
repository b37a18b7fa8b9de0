import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from './device';

export const phoneConnectivity: Connectivity = {
  // isConnected is null while unknown. isInternetReachable is ignored: the server may be on the local network.
  subscribeToNetwork: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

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
