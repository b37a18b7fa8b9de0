import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Alert, BackHandler, Linking, Platform } from 'react-native';
import type { ConfirmationRequest, MapDestination, System } from './device';

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = request;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // Android only: the back button and a tap outside dismiss the dialog.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** HTTPS links open the maps app, or a browser where none is installed. */
function getDirectionsUrl({ latitude, longitude, address }: MapDestination): string {
  const hasCoordinates = latitude !== null && longitude !== null;
  const destination = encodeURIComponent(hasCoordinates ? `${latitude},${longitude}` : (address ?? ''));
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

export const phoneSystem: System = {
  requestConfirmation,
  openSettings: () => Linking.openSettings(),
  async openDirections(destination) {
    await Linking.openURL(getDirectionsUrl(destination));
  },
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  hideSplashScreen: SplashScreen.hide,
  createUuid: randomUUID,
};
