import { useRef, useState } from 'react';

import { findNearestSample } from '../../../../src/telemetry';
import type { Units } from '../../../../src/types/domain';
import { usePlayback } from '../../hooks/usePlayback';
import type { Report } from '../../services/report';
import { Controls } from './Controls';
import { Overlay } from './Overlay';
import styles from './PlaybackSection.module.css';
import { RouteView } from './RouteView';
import { SegmentList } from './SegmentList';
import { SegmentVideo } from './SegmentVideo';
import { Timeline } from './Timeline';

interface Props {
  report: Report;
}

function getDefaultUnits(): Units {
  return /-(US|GB)\b/.test(navigator.language) ? 'imperial' : 'metric';
}

export function PlaybackSection({ report }: Props) {
  const playback = usePlayback(report.segments);
  const [units, setUnits] = useState(getDefaultUnits);
  const [isPortrait, setIsPortrait] = useState(false);
  const playerRef = useRef<HTMLDivElement>(null);
  const { segment, target, timeMs } = playback;
  const isTrusted = segment.status !== 'modified';
  const sample = isTrusted ? findNearestSample(report.samples, timeMs) : null;

  const toggleFullScreen = () =>
    document.fullscreenElement ? document.exitFullscreen() : playerRef.current?.requestFullscreen();

  return (
    <div className={styles.section}>
      <div ref={playerRef} className={styles.player}>
        <div className={styles.stage} data-portrait={isPortrait} data-print="hidden">
          <SegmentVideo
            key={target.listIndex}
            playback={playback}
            onOrientationChange={setIsPortrait}
          />
          {isTrusted && (
            <Overlay
              timeMs={timeMs}
              utcOffsetMinutes={report.manifest.utcOffsetMinutes}
              sample={sample}
              units={units}
            />
          )}
        </div>
        <Timeline report={report} timeMs={timeMs} units={units} onSeek={playback.seekToTime} />
        <Controls
          playback={playback}
          segmentCount={report.segments.length}
          units={units}
          onUnitsChange={setUnits}
          onToggleFullScreen={toggleFullScreen}
        />
      </div>
      <div className={styles.side}>
        <RouteView
          report={report}
          sample={sample}
          timeMs={timeMs}
          units={units}
          onSeek={playback.seekToTime}
        />
        <SegmentList
          report={report}
          selectedIndex={target.listIndex}
          onSelect={playback.selectSegment}
        />
      </div>
    </div>
  );
}
