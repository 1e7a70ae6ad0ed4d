import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform as NativePlatform } from 'react-native';

import type { Platform } from '../services/platform';
import type { DeviceViews } from '../types/deviceViews';
import type { BuildSettings } from './buildSettings';
import { createRouteMap } from './map/createRouteMap';
import { createAndroidCamera } from './recorder/createAndroidCamera';
import { createIosCamera } from './recorder/createIosCamera';
import { archiver } from './storage/archiver';
import { openDatabase } from './storage/database';
import { excludeDocumentsFromBackup, fileStore } from './storage/fileStore';
import { secureStore } from './storage/secureStore';
import { thumbnailer } from './storage/thumbnailer';
import { createAppStateMonitor } from './system/appStateMonitor';
import { backgroundScheduler } from './system/backgroundScheduler';
import { createClock } from './system/clock';
import { crypto } from './system/crypto';
import { getDeviceInfo } from './system/deviceInfo';
import { createGoogleSignIn } from './system/googleSignIn';
import { haptics } from './system/haptics';
import { createLocationWatcher } from './system/locationWatcher';
import { createNetworkMonitor } from './system/networkMonitor';
import { createNotifier } from './system/notifier';
import { permissionGateway } from './system/permissionGateway';
import { shareSheet } from './system/shareSheet';
import { createWakeLock } from './system/wakeLock';

/** Call once a process: it subscribes to the OS and opens the database. */
export function createDevice(settings: BuildSettings) {
  const isIos = NativePlatform.OS === 'ios';
  const appState = createAppStateMonitor();
  const clock = createClock({
    getWallClockMs: () => Date.now(),
    getUptimeMs: () => performance.now(),
    // Android records with its own clock, and keeps running in the background.
    suspension: isIos ? appState : null,
  });
  const { recorder, CameraPreview, VideoPlayer, CameraHost, runRecordingTask } = isIos
    ? createIosCamera(clock, appState)
    : createAndroidCamera(clock);
  if (isIos) excludeDocumentsFromBackup();

  const platform: Platform = {
    database: openDatabase(),
    files: fileStore,
    keyValueStore: AsyncStorage,
    secureStore,
    archiver,
    thumbnailer,
    recorder,
    location: createLocationWatcher(appState),
    clock,
    crypto,
    network: createNetworkMonitor(appState),
    appState,
    permissions: permissionGateway,
    notifier: createNotifier(),
    haptics,
    wakeLock: createWakeLock(appState),
    shareSheet,
    googleSignIn: createGoogleSignIn(settings),
    backgroundScheduler,
    deviceInfo: getDeviceInfo(),
  };
  const views: DeviceViews = {
    CameraPreview,
    VideoPlayer,
    RouteMap: createRouteMap(settings.mapboxToken),
  };
  return { platform, views, CameraHost, runRecordingTask };
}
