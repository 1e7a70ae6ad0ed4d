import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ThemeContext } from '../../contexts/ThemeContext';
import { useDeviceViews } from '../../hooks/useDeviceViews';
import { useFileUri } from '../../hooks/useFileUri';
import type { Playback } from '../../hooks/usePlayback';
import { videoColors } from '../../theme';
import { TelemetryOverlay } from './TelemetryOverlay';
import { UnavailableVideo } from './UnavailableVideo';

interface VideoStageProps {
  playback: Playback;
  onRestore: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The video with its overlay. A remount continues from the current time. */
export function VideoStage({ playback, onRestore, style }: VideoStageProps) {
  const { VideoPlayer } = useDeviceViews();
  const { segment, canPlay, playerRef } = playback;
  const videoUri = useFileUri(canPlay ? segment.filePath : null);
  const posterUri = useFileUri(canPlay ? segment.thumbnailPath : null);

  return (
    <ThemeContext value="dark">
      <View testID="video-stage" style={[styles.stage, style]}>
        {posterUri !== null && (
          <Image aria-hidden source={{ uri: posterUri }} resizeMode="contain" style={styles.fill} />
        )}
        {videoUri !== null && (
          <VideoPlayer
            ref={playerRef}
            uri={videoUri}
            startPositionMs={playback.timeMs$.peek() - playback.range.startMs}
            isPlaying={playback.isPlaying}
            playbackRate={playback.playbackRate}
            onPositionChange={playback.reportPosition}
            onEnd={playback.advanceSegment}
            onError={playback.reportUnplayable}
            style={styles.fill}
          />
        )}
        {canPlay ? (
          <TelemetryOverlay playback={playback} />
        ) : (
          <UnavailableVideo segment={segment} onRestore={onRestore} />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: videoColors.background },
  fill: { position: 'absolute', width: '100%', height: '100%' },
});
