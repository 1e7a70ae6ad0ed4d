import { useTranslation } from 'react-i18next';
import { IoPause, IoPlay, IoPlaySkipBack, IoPlaySkipForward, IoScanOutline } from 'react-icons/io5';

import { SPEED_UNIT_SYMBOLS } from '../../../../src/telemetry';
import type { Units } from '../../../../src/types/domain';
import type { Playback } from '../../hooks/usePlayback';
import { loadOriginal } from '../../services/originals';
import { Button } from '../ui/Button';
import { DownloadButton } from '../ui/DownloadButton';
import styles from './Controls.module.css';

interface Props {
  playback: Playback;
  segmentCount: number;
  units: Units;
  onUnitsChange(units: Units): void;
  onToggleFullScreen(): void;
}

export function Controls({
  playback,
  segmentCount,
  units,
  onUnitsChange,
  onToggleFullScreen,
}: Props) {
  const { t } = useTranslation();
  const { isPlaying, rate, selectSegment } = playback;
  const { video, sha256, index } = playback.segment;
  const { listIndex } = playback.target;
  const unitSymbol = SPEED_UNIT_SYMBOLS[units];
  return (
    <div className={styles.controls} data-print="hidden">
      <div className={styles.group}>
        <Button
          variant="plain"
          icon={IoPlaySkipBack}
          aria-label={t('player.previous')}
          disabled={listIndex === 0}
          onClick={() => selectSegment(listIndex - 1)}
        />
        <Button
          variant="round"
          icon={isPlaying ? IoPause : IoPlay}
          aria-label={t(isPlaying ? 'player.pause' : 'player.play')}
          disabled={!video}
          onClick={() => playback.setIsPlaying(!isPlaying)}
        />
        <Button
          variant="plain"
          icon={IoPlaySkipForward}
          aria-label={t('player.next')}
          disabled={listIndex === segmentCount - 1}
          onClick={() => selectSegment(listIndex + 1)}
        />
      </div>
      <div className={styles.group}>
        <Button
          variant="plain"
          aria-label={t('player.rate', { rate })}
          onClick={playback.cycleRate}
        >
          {`${rate}×`}
        </Button>
        <Button
          variant="plain"
          aria-label={t('player.units', { unit: unitSymbol })}
          onClick={() => onUnitsChange(units === 'metric' ? 'imperial' : 'metric')}
        >
          {unitSymbol}
        </Button>
        {document.fullscreenEnabled && (
          <Button
            variant="plain"
            icon={IoScanOutline}
            aria-label={t('player.fullScreen')}
            onClick={onToggleFullScreen}
          />
        )}
      </div>
      {video && (
        <DownloadButton
          key={listIndex}
          label={t('actions.downloadClip', { number: index + 1 })}
          fileName={video.path}
          loadBlob={() => loadOriginal(video, sha256)}
        />
      )}
    </div>
  );
}
