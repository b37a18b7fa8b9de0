import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every camera frame that contains a QR code, so many times per scan. */
  onScan: (text: string) => void;
}

export interface Scanner {
  requestPermission: () => Promise<PermissionStatus>;
  /** The camera image. It fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}

type LocationResult =
  | { status: 'found'; latitude: number; longitude: number; address: string | null }
  | { status: 'denied' }
  | { status: 'timeout' };

export interface Location {
  /** Requests the permission if it is undetermined. Never rejects. */
  getCurrentLocation: () => Promise<LocationResult>;
  /** The IANA time zone of the phone. */
  getTimeZone: () => string;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress?: (receivedByteCount: number) => void;
}

/** Files in one private directory of the app, addressed by file name. */
export interface Files {
  /** `fileName` exists only after a complete download. Rejects on abort and on a non-2xx status. */
  downloadFile: (request: DownloadRequest) => Promise<void>;
  listFileNames: () => Promise<string[]>;
  openFile: (fileName: string, mimeType: string) => Promise<void>;
  shareFile: (fileName: string, mimeType: string) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface Push {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  getToken: () => Promise<PushToken>;
  subscribeToTokenChanges: (listener: (token: PushToken) => void) => Unsubscribe;
  /** Removes the delivered notifications, and invalidates the token at APNs or FCM. */
  unregister: () => Promise<void>;
  /** Delivers the custom data of each tapped notification once, including the tap that launched the app. */
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. */
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /** Calls `listener` on every change. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface Haptics {
  playFeedback: (kind: 'selection' | 'success' | 'warning' | 'error') => void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface MapDestination {
  latitude: number | null;
  longitude: number | null;
  address: string | null;
}

export interface System {
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  openSettings: () => Promise<void>;
  openDirections: (destination: MapDestination) => Promise<void>;
  /** Replaces the default action of Android's back button and back gesture with `listener`. */
  subscribeToBackButton: (listener: () => void) => Unsubscribe;
  hideSplashScreen: () => void;
  createUuid: () => string;
}

/** Everything that the app needs from the phone. The entry point supplies the implementation. */
export interface Device {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** Keychain or Keystore. On iOS its content survives a reinstallation. */
  secureStorage: KeyValueStorage;
  /** Deleted with the app. */
  storage: KeyValueStorage;
  scanner: Scanner;
  location: Location;
  files: Files;
  push: Push;
  connectivity: Connectivity;
  haptics: Haptics;
  system: System;
}
