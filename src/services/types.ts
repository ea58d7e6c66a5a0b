import type { ComponentType } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export type Subscribe<Value> = (
  listener: (value: Value) => void,
) => Unsubscribe;

/** Encrypted storage for the session token. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

/** Synchronous, unencrypted storage for settings and cached responses. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface NetworkMonitor {
  /** Calls the listener with the current `isConnected`, then on each change. */
  subscribe: Subscribe<boolean>;
}

/** `undetermined` means that the user has not been asked yet. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The payload of the socket's `notification` event. */
export interface PushNotification {
  id: string;
  title: string;
  body: string;
  /** The alert type, or null for a test notification. */
  type: string | null;
  alertId: string | null;
  deviceId: string | null;
}

export interface PushGateway {
  /** Returns the token that identifies this installation to the server. */
  getPushToken(): Promise<string>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Displays each notification from the subscription, if permitted. */
  startReceiving(subscribe: Subscribe<PushNotification>): Unsubscribe;
  /** Reports presses while the app is in the foreground or background. */
  subscribeToPresses: Subscribe<PushNotification>;
  /** Returns, once, the notification whose press launched the app. */
  getInitialNotification(): Promise<PushNotification | null>;
  clearNotifications(): Promise<void>;
}

/** Keeps the process, and so its socket, running in the background. */
export interface BackgroundConnection {
  isSupported: boolean;
  /** Must be called in the foreground. Repeated calls have no further effect. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export type LocationResult =
  | { status: 'available'; latitude: number; longitude: number }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Requests the permission if necessary. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  /** A base name without path separators. */
  fileName: string;
  mimeType: string;
}

export type FileShareResult =
  | { status: 'shared' }
  | { status: 'cancelled' }
  | { status: 'refused'; httpStatus: number; responseBody: string }
  | { status: 'unreachable' };

export interface FileSharer {
  /** Streams the response to a file, then opens the share sheet for it. */
  downloadAndShare(download: FileDownload): Promise<FileShareResult>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface ServerConfiguration {
  /** Null when the build has no address and the user must enter one. */
  defaultUrl: string | null;
  /** False in release builds, which accept https only. */
  isHttpAllowed: boolean;
}

/** A gradient that fills its view behind `children`. */
export interface GradientProps extends ViewProps {
  colors: readonly string[];
  /** Top left to bottom right by default. */
  direction?: 'diagonal' | 'vertical';
}

/** A page viewer that loads https addresses only. Change `key` to reload. */
export interface WebViewProps {
  url: string;
  style?: StyleProp<ViewStyle>;
  onLoadEnd(): void;
  /** Called on a network error or an HTTP error status. */
  onError(): void;
  onUrlChange?(url: string): void;
}

/** An inline picker for a time of day, as 24-hour "HH:mm". */
export interface TimePickerProps {
  value: string;
  onChange(value: string): void;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
}

/** Everything that needs a native module. The entry point builds it. */
export interface Services {
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  backgroundConnection: BackgroundConnection;
  locationProvider: LocationProvider;
  fileSharer: FileSharer;
  clipboard: Clipboard;
  serverConfiguration: ServerConfiguration;
  Gradient: ComponentType<GradientProps>;
  WebView: ComponentType<WebViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
