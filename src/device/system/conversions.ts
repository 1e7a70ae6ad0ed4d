import type { NetInfoState } from '@react-native-community/netinfo';
import type { Locale as SystemLocale } from 'expo-localization';
import type { LocationObjectCoords, LocationPermissionResponse } from 'expo-location';

import type {
  DeviceInfo,
  LocationFix,
  NetworkType,
  PermissionStatus,
} from '../../services/platform';
import { LOCALES } from '../../types/domain';

/**
 * "Wi-Fi only" exists to protect a data plan, so a metered network counts as cellular: a phone's
 * or a car's hotspot, or Wi-Fi that the driver marked as metered. Only Android reports these;
 * on iOS a hotspot looks like any other Wi-Fi.
 */
export function convertNetworkState({ type, isConnected, details }: NetInfoState): NetworkType {
  if (!isConnected) return 'none';
  return type === 'cellular' || details?.isConnectionExpensive ? 'cellular' : 'wifi';
}

/** iOS reports an unknown speed or accuracy as negative, and Android an unknown accuracy as 0. */
export function convertCoordinates(coordinates: LocationObjectCoords): LocationFix {
  const { latitude, longitude, speed, accuracy } = coordinates;
  return {
    lat: latitude,
    lon: longitude,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
  };
}

export interface PermissionResponse {
  status: string;
  canAskAgain: boolean;
}

export function convertPermission({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted' || status === 'undetermined') return status;
  return canAskAgain ? 'denied' : 'blocked';
}

/** Approximate location gives no satellite fixes, so it counts as a refusal. */
export function requirePreciseLocation(response: LocationPermissionResponse): PermissionResponse {
  // iOS does not prompt again once it has granted reduced accuracy.
  if (response.granted && response.ios?.accuracy === 'reduced') {
    return { status: 'denied', canAskAgain: false };
  }
  return response.android?.accuracy === 'coarse' ? { ...response, status: 'denied' } : response;
}

/** `systemLocales` is in the user's order of preference. British roads are signed in miles. */
export function convertLocales(
  systemLocales: Pick<SystemLocale, 'languageCode' | 'measurementSystem'>[],
): Pick<DeviceInfo, 'locale' | 'units'> {
  const [locale = 'en'] = systemLocales.flatMap(({ languageCode }) =>
    LOCALES.filter((supportedLocale) => supportedLocale === languageCode),
  );
  const system = systemLocales[0]?.measurementSystem;
  return { locale, units: system === 'us' || system === 'uk' ? 'imperial' : 'metric' };
}
