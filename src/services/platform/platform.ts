import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { Recorder } from './recorder';
import type { Archiver, FileStore, KeyValueStore, SecureStore, Thumbnailer } from './storage';
import type {
  AppStateMonitor,
  BackgroundScheduler,
  Clock,
  Crypto,
  DeviceInfo,
  GoogleSignIn,
  Haptics,
  LocationWatcher,
  NetworkMonitor,
  Notifier,
  PermissionGateway,
  ShareSheet,
  WakeLock,
} from './system';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Everything that services need from a device. `src/device` and `dev/` each implement it. */
export interface Platform {
  /** Open and not yet migrated. */
  database: Database;
  files: FileStore;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  archiver: Archiver;
  thumbnailer: Thumbnailer;
  recorder: Recorder;
  location: LocationWatcher;
  clock: Clock;
  crypto: Crypto;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  permissions: PermissionGateway;
  notifier: Notifier;
  haptics: Haptics;
  wakeLock: WakeLock;
  shareSheet: ShareSheet;
  /** Null when the build has no Google client id. */
  googleSignIn: GoogleSignIn | null;
  backgroundScheduler: BackgroundScheduler;
  deviceInfo: DeviceInfo;
}
