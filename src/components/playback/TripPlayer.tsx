import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { usePlayback } from '../../hooks/usePlayback';
import { useStageHeight } from '../../hooks/useStageHeight';
import type { Segment } from '../../services/segments/types';
import { radii, spacing } from '../../theme';
import { getChainStatus, isBackupOnly } from '../../utils/segmentStatus';
import { ChainStatusChip } from '../clips/ChainStatusChip';
import { RestoreDialog } from '../clips/RestoreDialog';
import { Screen, StackHeader } from '../ui';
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
  const [restore, setRestore] = useState<{ isConfirmed: boolean } | null>(null);
  const { segment, segments } = playback;
  const status = getChainStatus(segment);
  const stageHeight = useStageHeight([initialSegment, ...segments]);

  function openRestoreDialog(options: { isConfirmed: boolean }) {
    playback.pause();
    setIsFullScreen(false);
    setRestore(options);
  }

  // The backup may not know the camera of a segment that was never uploaded.
  const subtitleKey = status === 'notBackedUp' ? 'subtitleWithoutCamera' : 'subtitle';
  const header = (
    <StackHeader
      title={formatDayAndTime(segment.startedAt, playback.utcOffsetMinutes)}
      subtitle={t(`playback.${subtitleKey}`, {
        number: segment.index + 1,
        total: segments.length,
        camera: t(`playback.camera.${segment.camera}`),
      })}
      accessory={
        <ChainStatusChip
          status={status === 'pruned' && isBackupOnly(segment) ? 'inBackup' : status}
        />
      }
    />
  );
  const inlineStageStyle = isLandscape
    ? styles.landscapeStage
    : [styles.portraitStage, { height: stageHeight }];
  const stage = (
    <VideoStage
      // A restore replaces the file at the same path, so the player must open it again.
      key={String(restore !== null)}
      playback={playback}
      onRestore={() => openRestoreDialog({ isConfirmed: true })}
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
      <SegmentNotices
        segment={segment}
        tripSegments={segments}
        onRestore={() => openRestoreDialog({ isConfirmed: false })}
      />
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
      {restore && (
        <RestoreDialog
          segments={[segment]}
          isConfirmed={restore.isConfirmed}
          onClose={() => setRestore(null)}
          onRestored={playback.playRestoredSegment}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  portraitContent: { paddingBottom: 0 },
  portraitStage: { marginHorizontal: -spacing.md },
  landscapeStage: { flex: 1, borderRadius: radii.md },
  fullStage: { flex: 1 },
  transport: { gap: spacing.sm },
});
