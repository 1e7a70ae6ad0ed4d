import Mapbox from '@rnmapbox/maps';

import { reportError } from '../../services/reportError';
import type { DeviceViews } from '../../types/deviceViews';
import { RouteMap } from './RouteMap';

/** Without a token Mapbox throws on Android, even when asked only to turn telemetry off. */
export function createRouteMap(accessToken: string | null): DeviceViews['RouteMap'] {
  if (!accessToken) return null;
  Mapbox.setAccessToken(accessToken)
    .then(() => Mapbox.setTelemetryEnabled(false))
    .catch((error: unknown) => reportError('configuring Mapbox', error));
  return RouteMap;
}
