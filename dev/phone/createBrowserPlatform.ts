import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { version } from '../../package.json';
import type { DeviceInfo, KeyValueStore, Platform, WakeLock } from '../../src/services/platform';
import { LOCALES } from '../../src/types/domain';
import { createArchiver, createThumbnailer } from './fileTools';
import type { Hardware } from './hardware';
import { openDatabase } from './openDatabase';
import type { PhoneStorage } from './PhoneStorage';
import { SimulatedNotifier } from './SimulatedNotifier';
import { SimulatedRecorder } from './SimulatedRecorder';
import { createGoogleSignIn, createPermissionGateway, createShareSheet } from './systemPrompts';

const LOCATION_INTERVAL_MS = 1000;

export interface BrowserPlatform extends Platform {
  recorder: SimulatedRecorder;
  notifier: SimulatedNotifier;
}

export async function createBrowserPlatform(
  hardware: Hardware,
  issuerUrl: string,
): Promise<BrowserPlatform> {
  const { clock, controls, drive, files, status, storage } = hardware;
  return {
    database: await openDatabase(storage),
    files,
    keyValueStore: createKeyValueStore(storage, 'keyValue'),
    secureStore: createKeyValueStore(storage, 'secure'),
    archiver: createArchiver(files),
    thumbnailer: createThumbnailer(files),
    recorder: new SimulatedRecorder(hardware),
    location: {
      subscribe: (listener) =>
        clock.scheduleInterval(() => {
          const fix = drive.getFix();
          if (fix) listener(fix);
        }, LOCATION_INTERVAL_MS),
    },
    clock,
    crypto: {
      hashText: async (text) =>
        bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', utf8ToBytes(text)))),
      createId: () => crypto.randomUUID(),
    },
    network: controls.createMonitor('network'),
    appState: status.createMonitor('appState'),
    permissions: createPermissionGateway(hardware),
    notifier: new SimulatedNotifier(hardware),
    haptics: { playFeedback: (kind) => status.update({ lastHaptic: kind }) },
    wakeLock: createWakeLock(hardware),
    shareSheet: createShareSheet(hardware),
    googleSignIn: createGoogleSignIn(hardware, issuerUrl),
    // A page is never suspended, so the upload queue runs without a background task.
    backgroundScheduler: { registerTask: () => Promise.resolve() },
    deviceInfo: getDeviceInfo(),
  };
}

function createKeyValueStore(storage: PhoneStorage, namespace: string): KeyValueStore {
  const partition = storage.openPartition<string>(namespace);
  return {
    getItem: async (key) => partition.entries.get(key) ?? null,
    getAllKeys: async () => [...partition.entries.keys()],
    async setItem(key, value) {
      partition.setEntry(key, value);
      await storage.flush();
    },
    async removeItem(key) {
      partition.deleteEntry(key);
      await storage.flush();
    },
  };
}

function createWakeLock({ status }: Hardware): WakeLock {
  const locks = new Set<symbol>();
  return {
    acquireLock() {
      const lock = Symbol();
      status.update({ wakeLockCount: locks.add(lock).size });
      return () => {
        locks.delete(lock);
        status.update({ wakeLockCount: locks.size });
      };
    },
  };
}

function getDeviceInfo(): DeviceInfo {
  const { language, region } = new Intl.Locale(navigator.language);
  return {
    locale: LOCALES.find((locale) => locale === language) ?? 'en',
    units: region === 'US' ? 'imperial' : 'metric',
    appVersion: version,
  };
}
