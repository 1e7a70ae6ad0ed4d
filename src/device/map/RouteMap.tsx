import { Camera, CircleLayer, LineLayer, MapView, ShapeSource, StyleURL } from '@rnmapbox/maps';
import { useMemo, useRef } from 'react';

import { reportError } from '../../services/reportError';
import type { RouteMapProps } from '../../types/deviceViews';
import { buildLineShape, buildPointShape, getRouteBounds, getTapToleranceM } from './geometry';

const PADDING = { paddingTop: 32, paddingRight: 32, paddingBottom: 32, paddingLeft: 32 };
const MAX_ZOOM = 18;

export function RouteMap({
  lines,
  impacts,
  marker,
  colorScheme,
  colors,
  onPressCoordinate,
  style,
}: RouteMapProps) {
  const mapRef = useRef<MapView>(null);
  // The marker moves ten times a second; the route must not be serialised again each time.
  const route = useMemo(
    () => ({
      solid: buildLineShape(lines, false),
      dashed: buildLineShape(lines, true),
      camera: { bounds: getRouteBounds(lines), padding: PADDING },
    }),
    [lines],
  );
  const impactShape = useMemo(() => buildPointShape(impacts), [impacts]);
  const line = { lineColor: colors.route, lineWidth: 4, lineJoin: 'round' } as const;
  const circle = { circleRadius: 7, circleStrokeColor: colors.markerOutline, circleStrokeWidth: 2 };

  function handlePress({ geometry }: GeoJSON.Feature<GeoJSON.Point>) {
    const [lon, lat] = geometry.coordinates;
    if (lon === undefined || lat === undefined) return;
    mapRef.current
      ?.getZoom()
      .then((zoom) => onPressCoordinate({ lat, lon }, getTapToleranceM(lat, zoom)))
      .catch((error: unknown) => reportError('handling a tap on the map', error));
  }

  return (
    <MapView
      ref={mapRef}
      style={style}
      styleURL={colorScheme === 'dark' ? StyleURL.Dark : StyleURL.Light}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      // The map has rounded corners and sits inside a scroll view.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onPress={handlePress}
    >
      <Camera defaultSettings={route.camera} maxZoomLevel={MAX_ZOOM} />
      <ShapeSource id="solid-route" shape={route.solid}>
        <LineLayer id="solid-route-line" style={{ ...line, lineCap: 'round' }} />
      </ShapeSource>
      <ShapeSource id="dashed-route" shape={route.dashed}>
        <LineLayer id="dashed-route-line" style={{ ...line, lineDasharray: [1.5, 1.5] }} />
      </ShapeSource>
      <ShapeSource id="impacts" shape={impactShape}>
        <CircleLayer id="impact-circles" style={{ ...circle, circleColor: colors.impact }} />
      </ShapeSource>
      <ShapeSource id="marker" shape={buildPointShape(marker ? [marker] : [])}>
        <CircleLayer id="marker-circle" style={{ ...circle, circleColor: colors.route }} />
      </ShapeSource>
    </MapView>
  );
}
