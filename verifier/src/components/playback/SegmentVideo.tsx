import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playback } from '../../hooks/usePlayback';
import { useVideoSource } from '../../hooks/useVideoSource';
import styles from './SegmentVideo.module.css';
import { VideoNotice } from './VideoNotice';

interface Props {
  playback: Playback;
  onOrientationChange(isPortrait: boolean): void;
}

/** Plays the current segment, or says why it cannot. Remount it for another segment. */
export function SegmentVideo({ playback, onOrientationChange }: Props) {
  const { t } = useTranslation();
  const { segment, target, isPlaying, rate, setIsPlaying } = playback;
  const { url, errorMessage } = useVideoSource(segment);
  const videoRef = useRef<HTMLVideoElement>(null);
  const [decodeState, setDecodeState] = useState<'loading' | 'ready' | 'failed'>('loading');
  const isReady = decodeState === 'ready';
  const hasFailed = decodeState === 'failed' || errorMessage !== undefined;

  useEffect(() => {
    if (isReady && videoRef.current) videoRef.current.currentTime = target.positionMs / 1000;
  }, [isReady, target]);

  useEffect(() => {
    if (hasFailed) setIsPlaying(false);
    const video = videoRef.current;
    if (!isReady || !video) return;
    video.playbackRate = rate;
    if (!isPlaying) return video.pause();
    video.play().catch((error: DOMException) => {
      // An AbortError means that a pause or another clip came first. Any other blocks playback.
      if (error.name !== 'AbortError') setIsPlaying(false);
    });
  }, [isReady, hasFailed, isPlaying, rate, setIsPlaying]);

  if (!segment.video || hasFailed)
    return <VideoNotice segment={segment} loadError={errorMessage} />;
  if (!url) return <p className={styles.loading}>{t('player.loading')}</p>;
  return (
    <video
      ref={videoRef}
      className={styles.video}
      src={url}
      playsInline
      aria-label={t('clips.number', { number: segment.index + 1 })}
      onClick={() => setIsPlaying(!isPlaying)}
      // A browser that lacks the video codec may play the sound alone, without an error.
      onLoadedMetadata={({ currentTarget: { videoWidth, videoHeight } }) => {
        setDecodeState(videoWidth > 0 ? 'ready' : 'failed');
        onOrientationChange(videoHeight > videoWidth);
      }}
      onError={() => setDecodeState('failed')}
      onTimeUpdate={(event) => playback.setPositionMs(event.currentTarget.currentTime * 1000)}
      onEnded={() => isPlaying && playback.advanceSegment()}
    />
  );
}
