import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMapGestures } from '../../hooks/useMapGestures';
import { useTheme } from '../../hooks/useTheme';
import { createProjection } from '../../telemetry';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import type { RouteMapProps } from '../../types/deviceViews';
import { applyTransform, invertTransform, MAX_MAP_SCALE } from '../../utils/mapTransform';
import { IconButton } from '../ui';
import { RouteDrawing } from './RouteDrawing';

const ROUTE_PADDING = 36;
const ZOOM_STEP = 2;
const HALO_SIZE = 36;
const MARKER_SIZE = 18;

type RouteViewProps = Pick<RouteMapProps, 'lines' | 'impacts' | 'marker' | 'onPressCoordinate'>;

/** The route without map tiles, for a build without a Mapbox token and for offline use. */
export function RouteView({ lines, impacts, marker, onPressCoordinate }: RouteViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const { transform, zoomAt, createGesture } = useMapGestures(size);
  const projection = useMemo(() => {
    const coordinates = lines.flatMap((line) => line.coordinates);
    // The zoom buttons cover the right edge.
    const width = size.width - MIN_TOUCH_SIZE;
    return createProjection(coordinates, { width, height: size.height, padding: ROUTE_PADDING });
  }, [lines, size]);

  const markerPoint = marker && applyTransform(transform, projection.projectPosition(marker));
  const zoomFocus = markerPoint ?? { x: size.width / 2, y: size.height / 2 };
  const gesture = createGesture((point) =>
    onPressCoordinate(
      projection.unprojectPoint(invertTransform(transform, point)),
      ((MIN_TOUCH_SIZE / 2) * projection.metersPerPixel) / transform.scale,
    ),
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('playback.route.label')}
          onLayout={onLayout}
          style={StyleSheet.absoluteFill}
        >
          <RouteDrawing {...{ lines, impacts, projection, transform, size }} />
        </View>
      </GestureDetector>
      {markerPoint && (
        <View
          testID="route-marker"
          style={[
            styles.halo,
            { left: markerPoint.x, top: markerPoint.y, backgroundColor: colors.primaryTint },
          ]}
        >
          <View
            style={[
              styles.marker,
              { backgroundColor: colors.indicator, borderColor: colors.onPrimary },
            ]}
          />
        </View>
      )}
      <View style={[styles.zoom, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
        <IconButton
          icon="add"
          label={t('playback.route.zoomIn')}
          isDisabled={transform.scale === MAX_MAP_SCALE}
          onPress={() => zoomAt(ZOOM_STEP, zoomFocus)}
        />
        <IconButton
          icon="remove"
          label={t('playback.route.zoomOut')}
          isDisabled={transform.scale === 1}
          onPress={() => zoomAt(1 / ZOOM_STEP, zoomFocus)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    margin: -HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 3, borderRadius: radii.full },
  zoom: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
