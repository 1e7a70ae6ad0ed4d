import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRouteGeometry } from '../../hooks/useRouteGeometry';
import { useTheme } from '../../hooks/useTheme';
import type { ExportSummary } from '../../services/export/types';
import { convertGpsSample, createProjection } from '../../telemetry';
import { spacing } from '../../theme';
import { FITTED_TRANSFORM } from '../../utils/mapTransform';
import { RouteDrawing } from '../playback/RouteDrawing';
import { Card, Text } from '../ui';

const ROUTE_HEIGHT = 104;

interface RangeCardProps {
  summary: ExportSummary;
}

/** The times, size and route that the reviewer will get. */
export function RangeCard({ summary }: RangeCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBytes, formatDay, formatTime } = useFormatters();
  const { size, onLayout } = useLayoutSize();
  const { gpsSamples, startedAtMs, endedAtMs, utcOffsetMinutes } = summary;
  const samples = useMemo(() => gpsSamples.map(convertGpsSample), [gpsSamples]);
  const geometry = useRouteGeometry(samples, summary.impacts);
  const projection = useMemo(
    () => createProjection(samples, { ...size, padding: spacing.md }),
    [samples, size],
  );
  const hasRoute = geometry.lines.length > 0;

  return (
    <Card variant="list">
      {hasRoute && (
        <View
          accessible
          role="img"
          aria-label={t('playback.route.label')}
          onLayout={onLayout}
          style={[styles.route, { backgroundColor: colors.surfaceRaised }]}
        >
          <RouteDrawing
            {...geometry}
            projection={projection}
            transform={FITTED_TRANSFORM}
            size={size}
          />
        </View>
      )}
      <View style={styles.texts}>
        <Text isBold>
          {formatTime(startedAtMs, utcOffsetMinutes)} – {formatTime(endedAtMs, utcOffsetMinutes)}
        </Text>
        <Text variant="label" color="secondaryText">
          {[
            formatDay(startedAtMs, utcOffsetMinutes),
            t('common.clipCount', { count: summary.segmentCount }),
            formatBytes(summary.sizeBytes),
          ].join(' · ')}
        </Text>
        {hasRoute && (
          <Text variant="caption" color="secondaryText">
            {t('export.routeNotice')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  route: { height: ROUTE_HEIGHT },
  texts: { gap: 2, padding: spacing.ms },
});
