import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceViews } from '../../hooks/useDeviceViews';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Playback } from '../../hooks/usePlayback';
import { useRouteGeometry } from '../../hooks/useRouteGeometry';
import { useTheme } from '../../hooks/useTheme';
import { findNearestSample } from '../../telemetry';
import { radii, spacing } from '../../theme';
import type { Coordinate } from '../../types/deviceViews';
import { Icon, Text } from '../ui';
import { RouteView } from './RouteView';

const MIN_PANEL_HEIGHT = 150;

interface RoutePanelProps {
  playback: Playback;
}

/** The trip's route: on Mapbox when there is a token and a network, else on our own view. */
export function RoutePanel({ playback }: RoutePanelProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { RouteMap } = useDeviceViews();
  const isOffline = useIsOffline();
  const [isHintVisible, setIsHintVisible] = useState(true);
  const { samples, timeMs$ } = playback;
  const geometry = useRouteGeometry(samples, playback.impacts);
  const marker = useSelector(() => findNearestSample(samples, timeMs$.get()));
  const panelStyle = [
    styles.panel,
    { backgroundColor: colors.surfaceRaised, borderColor: colors.outline },
  ];

  function onPressCoordinate(coordinate: Coordinate, toleranceM: number) {
    setIsHintVisible(false);
    playback.seekCoordinate(coordinate, toleranceM);
  }

  if (geometry.lines.length === 0) {
    const cause = playback.segments.some(({ state }) => state === 'remote_unsent')
      ? 'notBackedUp'
      : 'empty';
    return (
      <View style={[panelStyle, styles.empty]}>
        <Icon name="navigate-outline" size={28} color="secondaryText" />
        <Text variant="label" isBold align="center">
          {t(`playback.route.${cause}Title`)}
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {t(`playback.route.${cause}Body`)}
        </Text>
      </View>
    );
  }

  const routeProps = { ...geometry, marker, onPressCoordinate };
  return (
    <View style={panelStyle}>
      {RouteMap && !isOffline ? (
        <RouteMap
          {...routeProps}
          colorScheme={colorScheme}
          colors={{
            route: colors.indicator,
            impact: colors.warning,
            markerOutline: colors.onPrimary,
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <RouteView {...routeProps} />
      )}
      {isHintVisible && (
        <View style={[styles.hint, { backgroundColor: colors.surface }]}>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {t('playback.route.hint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: MIN_PANEL_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.md,
  },
  empty: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
  // At the top, because Mapbox's terms keep its logo and attribution visible at the bottom.
  hint: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
