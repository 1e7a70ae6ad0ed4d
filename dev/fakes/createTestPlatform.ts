import { createHash, randomUUID } from 'node:crypto';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import type {
  BackgroundScheduler,
  Database,
  GoogleSignIn,
  Haptics,
  LocationFix,
  NetworkType,
  Platform,
} from '../../src/services/platform';
import { FakeEventSource } from './FakeEventSource';
import { FakeMonitor } from './FakeMonitor';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissionGateway } from './FakePermissionGateway';
import { FakeRecorder } from './FakeRecorder';
import { ManualClock } from './ManualClock';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

/** What the app has asked of the parts of the platform that have no state of their own. */
interface PlatformCalls {
  feedback: Parameters<Haptics['playFeedback']>[0][];
  sharedFiles: { path: string; mimeType: string }[];
  sharedTexts: string[];
  wakeLockCount: number;
  backgroundTask: Parameters<BackgroundScheduler['registerTask']>[0] | null;
}

export interface TestPlatform extends Platform {
  files: MemoryFileStore;
  recorder: FakeRecorder;
  location: FakeEventSource<LocationFix>;
  clock: ManualClock;
  network: FakeMonitor<NetworkType>;
  appState: FakeMonitor<'foreground' | 'background'>;
  permissions: FakePermissionGateway;
  notifier: FakeNotifier;
  googleSignIn: GoogleSignIn | null;
  calls: PlatformCalls;
}

async function openMemoryDatabase(): Promise<Database> {
  const sqlite = await initSqlJs();
  return drizzle(new sqlite.Database());
}

/** A phone in memory: online by Wi-Fi, in the foreground, with every permission granted. */
export async function createTestPlatform(database?: Database): Promise<TestPlatform> {
  const clock = new ManualClock();
  const files = new MemoryFileStore();
  const calls: PlatformCalls = {
    feedback: [],
    sharedFiles: [],
    sharedTexts: [],
    wakeLockCount: 0,
    backgroundTask: null,
  };
  return {
    database: database ?? (await openMemoryDatabase()),
    files,
    keyValueStore: new MemoryKeyValueStore(),
    secureStore: new MemoryKeyValueStore(),
    archiver: {
      // The stand-in archive lists its entries and takes as much space as they do.
      async createZip(sourceDirectory, zipPath) {
        const paths = files.listFiles(sourceDirectory);
        const sizes = await Promise.all(paths.map((path) => files.getSizeBytes(path)));
        const sizeBytes = sizes.reduce<number>((total, size) => total + (size ?? 0), 0);
        const names = await files.listDirectory(sourceDirectory);
        files.writeSparseFile(zipPath, names.sort().join('\n'), sizeBytes);
      },
    },
    thumbnailer: { createThumbnail: (_videoPath, path) => files.writeText(path, 'thumbnail') },
    recorder: new FakeRecorder(clock, files),
    location: new FakeEventSource(),
    clock,
    crypto: {
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
      createId: () => randomUUID(),
    },
    network: new FakeMonitor<NetworkType>('wifi'),
    appState: new FakeMonitor<'foreground' | 'background'>('foreground'),
    permissions: new FakePermissionGateway(),
    notifier: new FakeNotifier(clock),
    haptics: { playFeedback: (kind) => void calls.feedback.push(kind) },
    wakeLock: {
      acquireLock() {
        calls.wakeLockCount += 1;
        return () => void (calls.wakeLockCount -= 1);
      },
    },
    shareSheet: {
      shareFile: async (path, mimeType) => void calls.sharedFiles.push({ path, mimeType }),
      shareText: async (text) => void calls.sharedTexts.push(text),
    },
    googleSignIn: { requestIdToken: async () => null },
    backgroundScheduler: { registerTask: async (task) => void (calls.backgroundTask = task) },
    deviceInfo: { locale: 'en', units: 'metric', appVersion: '0.1.0' },
    calls,
  };
}
