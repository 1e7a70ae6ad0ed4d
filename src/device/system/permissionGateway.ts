import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionGateway, PermissionName } from '../../services/platform';
import { convertPermission, requirePreciseLocation, type PermissionResponse } from './conversions';
import { createAlertChannel } from './notifier';

type PermissionCalls = Record<'get' | 'request', () => Promise<PermissionResponse>>;

const PERMISSIONS: Record<PermissionName, PermissionCalls> = {
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  location: {
    get: () => Location.getForegroundPermissionsAsync().then(requirePreciseLocation),
    request: () => Location.requestForegroundPermissionsAsync().then(requirePreciseLocation),
  },
  backgroundLocation: {
    get: Location.getBackgroundPermissionsAsync,
    request: Location.requestBackgroundPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    async request() {
      // Android shows no prompt for an app without a channel. The first alert renames it.
      await createAlertChannel('Roadseal');
      return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
  },
};

export const permissionGateway: PermissionGateway = {
  getStatus: async (name) => convertPermission(await PERMISSIONS[name].get()),
  requestPermission: async (name) => convertPermission(await PERMISSIONS[name].request()),
  openSystemSettings: () => Linking.openSettings(),
};
