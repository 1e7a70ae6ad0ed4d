import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer as NativePlayer } from 'expo-video';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VideoPlayerProps } from '../types/deviceViews';

const POSITION_INTERVAL_SECONDS = 0.1;

/** Each file gets its own player, so a late event of one file is never reported for the next. */
export function VideoPlayer({ style, ...props }: VideoPlayerProps) {
  return (
    <View style={style}>
      <FilePlayer key={props.uri} {...props} />
    </View>
  );
}

function FilePlayer({
  ref,
  uri,
  startPositionMs,
  isPlaying,
  playbackRate,
  onPositionChange,
  onEnd,
  onError,
}: Omit<VideoPlayerProps, 'style'>) {
  const player = useVideoPlayer(uri);
  const [isLoaded, setIsLoaded] = useState(() => player.status === 'readyToPlay');
  const initialPositionMs = useRef(startPositionMs);

  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      if (isLoaded) seekPlayer(player, positionMs);
      else initialPositionMs.current = positionMs;
    },
  }));

  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'readyToPlay') setIsLoaded(true);
    if (status === 'error') onError(error?.message ?? `cannot play ${uri}`);
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onPositionChange(currentTime * 1000));
  useEventListener(player, 'playToEnd', () => onEnd());

  useLayoutEffect(() => {
    if (isLoaded) seekPlayer(player, initialPositionMs.current);
  }, [player, isLoaded]);

  // A layout effect, because its cleanup must run before `useVideoPlayer` releases the player.
  useLayoutEffect(() => {
    if (isLoaded && isPlaying) return startPlayback(player, playbackRate);
  }, [player, isLoaded, isPlaying, playbackRate]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      // A SurfaceView ignores the rounded corners of its parent and covers overlays.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
}

function seekPlayer(player: NativePlayer, positionMs: number): void {
  player.currentTime = positionMs / 1000;
}

/** Returns the function that pauses. On iOS, setting the rate alone would start playback. */
function startPlayback(player: NativePlayer, playbackRate: number): () => void {
  player.playbackRate = playbackRate;
  player.timeUpdateEventInterval = POSITION_INTERVAL_SECONDS;
  player.play();
  return () => {
    player.pause();
    player.timeUpdateEventInterval = 0;
  };
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
