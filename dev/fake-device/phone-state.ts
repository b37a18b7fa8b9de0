import type {
  ConfirmationRequest,
  MapDestination,
  PermissionStatus,
  PushToken,
} from '../../apps/mobile/src/device/device';

export type PermissionName = 'camera' | 'location' | 'push';

/** `serverUnreachable` and `serverUnavailable` (HTTP 503) leave the phone itself online. */
export type NetworkMode = 'online' | 'airplane' | 'serverUnreachable' | 'serverUnavailable';

/** `pending` delays the result until another mode is set. */
export type LocationMode = 'found' | 'foundWithoutAddress' | 'timeout' | 'pending';

/** `stalled` stops at half of the bytes until another mode is set; `failing` rejects at that point. */
export type DownloadMode = 'normal' | 'stalled' | 'failing';

export type RequestRule = {
  /** The source of a regular expression, tested against a request line such as `GET /machines?limit=20`. */
  pattern: string;
} & (
  | { action: 'hold' }
  | { action: 'dropRequest' }
  | { action: 'dropResponse' }
  | { action: 'respond'; status: number; body: unknown }
);

/** Serializable as JSON, so that the preview can keep it across a page reload. */
export interface PhoneState {
  networkMode: NetworkMode;
  requestRules: RequestRule[];
  isForeground: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer to the system prompt of an undetermined permission. */
  promptAnswers: Record<PermissionName, 'granted' | 'denied'>;
  locationMode: LocationMode;
  downloadMode: DownloadMode;
  timeZone: string;
  platform: PushToken['platform'];
  pushToken: string | null;
  /** The data of tapped notifications that no listener has received yet. */
  pendingTaps: unknown[];
  secureStorage: Record<string, string>;
  storage: Record<string, string>;
}

/** What the app has done since it was launched. */
export interface PhoneActivity {
  requestLines: string[];
  confirmation: ConfirmationRequest | null;
  openedFileNames: string[];
  sharedFileNames: string[];
  hapticKinds: string[];
  destinations: MapDestination[];
  settingsOpenCount: number;
  isSplashScreenVisible: boolean;
}

export const INITIAL_PHONE_STATE: PhoneState = {
  networkMode: 'online',
  requestRules: [],
  isForeground: true,
  permissions: { camera: 'undetermined', location: 'undetermined', push: 'undetermined' },
  promptAnswers: { camera: 'granted', location: 'granted', push: 'granted' },
  locationMode: 'found',
  downloadMode: 'normal',
  timeZone: 'Europe/Rome',
  platform: 'ios',
  pushToken: null,
  pendingTaps: [],
  secureStorage: {},
  storage: {},
};

export const INITIAL_PHONE_ACTIVITY: PhoneActivity = {
  requestLines: [],
  confirmation: null,
  openedFileNames: [],
  sharedFileNames: [],
  hapticKinds: [],
  destinations: [],
  settingsOpenCount: 0,
  isSplashScreenVisible: true,
};
