import type { PermissionStatus } from '../../apps/mobile/src/device/device';
import type {
  DownloadMode,
  LocationMode,
  NetworkMode,
  PermissionName,
  PhoneActivity,
  PhoneState,
} from './phone-state';

/**
 * Operates the fake phone from outside the app. Arguments and results are serializable, so Playwright can
 * call every method. A `pattern` is the source of a regular expression, such as `^GET /machines$`.
 */
export interface PhoneControls {
  getState: () => PhoneState;
  getActivity: () => PhoneActivity;
  setNetworkMode: (networkMode: NetworkMode) => void;
  /** Matching requests wait until `resetRequests` is called. */
  holdRequests: (pattern: string) => void;
  /** Matching requests fail before they reach the server. */
  dropRequests: (pattern: string) => void;
  /** Matching requests reach the server, and then fail. */
  dropResponses: (pattern: string) => void;
  /** Matching requests get this JSON response and do not reach the server. */
  stubResponses: (pattern: string, status: number, body: unknown) => void;
  /** Removes every request rule and sends the held requests. */
  resetRequests: () => void;
  setForeground: (isForeground: boolean) => void;
  /** Sends the app to the background and waits for it to save, as a phone does before it terminates an app. */
  suspendApp: () => Promise<void>;
  setPermission: (name: PermissionName, status: PermissionStatus) => void;
  setPromptAnswer: (name: PermissionName, answer: 'granted' | 'denied') => void;
  setLocationMode: (locationMode: LocationMode) => void;
  setDownloadMode: (downloadMode: DownloadMode) => void;
  setTimeZone: (timeZone: string) => void;
  /** Throws unless the scanner is on screen. */
  scanCode: (text: string) => void;
  /** While the app is not running, the tap is delivered after its next launch. */
  tapPush: (data: unknown) => void;
  rotatePushToken: () => void;
  /** Throws unless a confirmation dialog with that button is open. */
  pressDialogButton: (label: string) => void;
  /** Throws unless the focused screen replaces the default action of Android's back button. */
  pressBackButton: () => void;
  listFileNames: () => Promise<string[]>;
  readFileText: (fileName: string) => Promise<string>;
  /** Deletes everything that iOS deletes with an app. `secureStorage` remains. */
  uninstallApp: () => Promise<void>;
}
