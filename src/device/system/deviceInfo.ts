import { getLocales } from 'expo-localization';

import packageJson from '../../../package.json';
import type { DeviceInfo } from '../../services/platform';
import { convertLocales } from './conversions';

export function getDeviceInfo(): DeviceInfo {
  return { ...convertLocales(getLocales()), appVersion: packageJson.version };
}
