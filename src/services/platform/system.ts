import type { Locale, Units, Unsubscribe } from '../../types/domain';
import type { LocationFix } from './recorder';

export interface Clock {
  getWallClockMs(): number;
  /** Monotonic, with an arbitrary origin. */
  getElapsedMs(): number;
  /** Minutes that local time is ahead of UTC. */
  getUtcOffsetMinutes(): number;
  /** Calls `callback` once after `delayMs` and returns the function that cancels it. */
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export interface Crypto {
  /** SHA-256 of the UTF-8 bytes of `text`, as lowercase hex. */
  hashText(text: string): Promise<string>;
  /** A random lowercase UUID. */
  createId(): string;
}

/** A value that the OS owns. `subscribe` reports changes only. */
export interface Monitor<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export type NetworkType = 'wifi' | 'cellular' | 'none';
export type NetworkMonitor = Monitor<NetworkType>;
export type AppStateMonitor = Monitor<'foreground' | 'background'>;

/** Location for the idle Record screen. While recording, the `Recorder` reports it. */
export interface LocationWatcher {
  subscribe(listener: (fix: LocationFix) => void): Unsubscribe;
}

export type PermissionName =
  'camera' | 'microphone' | 'location' | 'backgroundLocation' | 'notifications';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionGateway {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface AlertContent {
  channelName: string;
  title: string;
  body: string;
}

/** Audible local notifications. An alert replaces an earlier one with the same `id`. */
export interface Notifier {
  showAlert(id: string, content: AlertContent): Promise<void>;
  /** The OS delivers the alert even when the process has died. */
  scheduleAlert(id: string, content: AlertContent, delayMs: number): Promise<void>;
  /** Cancels the alert when scheduled and dismisses it when shown. */
  cancelAlert(id: string): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'warning' | 'error'): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Locks may overlap. */
  acquireLock(): Unsubscribe;
}

export interface ShareSheet {
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface GoogleSignIn {
  /** Always prompts, so the token is fresh. Resolves to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

export interface BackgroundScheduler {
  /** Has the OS call `task` periodically while the app is closed; `signal` aborts at expiry. */
  registerTask(task: (signal: AbortSignal) => Promise<void>): Promise<void>;
}

export interface DeviceInfo {
  locale: Locale;
  units: Units;
  appVersion: string;
}
