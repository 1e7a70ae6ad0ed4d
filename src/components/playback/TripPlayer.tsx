import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { usePlayback } from '../../hooks/usePlayback';
import type { Segment } from '../../services/segments/types';
import { radii, spacing } from '../../theme';
import { getChainStatus, isBackupOnly } from '../../utils/segmentStatus';
import { ChainStatusChip } from '../clips/ChainStatusChip';
import { RestoreDialog } from '../clips/RestoreDialog';
import { Chip, Screen, StackHeader } from '../ui';
import { FullScreenPlayer } from './FullScreenPlayer';
import { LandscapeLayout } from './LandscapeLayout';
import { PlaybackActions } from './PlaybackActions';
import { RoutePanel } from './RoutePanel';
import { SegmentNotices } from './SegmentNotices';
import { SpeedScrubber } from './SpeedScrubber';
import { TransportControls } from './TransportControls';
import { VideoStage } from './VideoStage';

interface TripPlayerProps {
  initialSegment: Segment;
}

/** Arranges the parts of Playback for portrait, landscape and full screen. */
export function TripPlayer({ initialSegment }: TripPlayerProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isLandscape = useIsLandscape();
  const playback = usePlayback(initialSegment);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);
  const { segment, segments } = playback;
  const status = getChainStatus(segment);

  function openRestoreDialog() {
    playback.pause();
    setIsFullScreen(false);
    setIsRestoring(true);
  }

  const header = (
    <StackHeader
      title={formatDayAndTime(segment.startedAt, playback.utcOffsetMinutes)}
      subtitle={t('playback.subtitle', {
        number: segment.index + 1,
        total: segments.length,
        camera: t(`playback.camera.${segment.camera}`),
      })}
      accessory={
        status === 'pruned' && isBackupOnly(segment) ? (
          <Chip tone="primary" label={t('clips.backupOnly')} />
        ) : (
          <ChainStatusChip status={status} />
        )
      }
    />
  );
  const inlineStageStyle = isLandscape ? styles.landscapeStage : styles.portraitStage;
  const stage = (
    <VideoStage
      // A restore replaces the file at the same path, so the player must open it again.
      key={String(isRestoring)}
      playback={playback}
      onRestore={openRestoreDialog}
      style={isFullScreen ? styles.fullStage : inlineStageStyle}
    />
  );
  const scrubber = <SpeedScrubber playback={playback} />;
  const controls = (
    <TransportControls
      playback={playback}
      isFullScreen={isFullScreen}
      onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
    />
  );
  const player = (
    <>
      {stage}
      <View style={styles.transport}>
        {scrubber}
        {controls}
      </View>
    </>
  );
  const details = (
    <>
      <RoutePanel playback={playback} />
      <SegmentNotices segment={segment} tripSegments={segments} onRestore={openRestoreDialog} />
    </>
  );
  const actions = <PlaybackActions segment={segment} onPause={playback.pause} />;

  function renderLayout() {
    if (isFullScreen) {
      const onClose = () => setIsFullScreen(false);
      return <FullScreenPlayer {...{ stage, scrubber, controls, onClose }} />;
    }
    if (isLandscape) return <LandscapeLayout {...{ header, player, details, actions }} />;
    return (
      <Screen header={header} footer={actions} contentStyle={styles.portraitContent}>
        {player}
        {details}
      </Screen>
    );
  }

  return (
    <>
      {renderLayout()}
      {/* Outside the layouts, so that turning the phone does not cancel the download. */}
      {isRestoring && (
        <RestoreDialog
          segments={[segment]}
          onClose={() => setIsRestoring(false)}
          onRestored={playback.clearUnplayable}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  portraitContent: { paddingBottom: 0 },
  portraitStage: { aspectRatio: 16 / 9, marginHorizontal: -spacing.md },
  landscapeStage: { flex: 1, borderRadius: radii.md },
  fullStage: { flex: 1 },
  transport: { gap: spacing.sm },
});
