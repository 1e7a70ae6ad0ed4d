import { formatPolyline, type Point } from './geometry';
import { findSampleIndex, isFixLost, type TelemetrySample } from './samples';

/** Keeps walking pace from filling the graph. */
const MIN_SCALE_MPS = 10;
/** The share of the height that the top speed reaches. */
const PEAK_HEIGHT_RATIO = 0.85;

export interface SpeedGraphArea {
  startMs: number;
  endMs: number;
  width: number;
  height: number;
}

export interface SpeedGraph {
  /** SVG path data, broken where the speed is unknown. */
  linePath: string;
  areaPath: string;
  /** Null when no speed is known. */
  maxSpeedMps: number | null;
}

interface SpeedPoint {
  x: number;
  speedMps: number;
}

/** Runs of known speeds, with the fastest sample of each pixel column. */
function collectRuns(samples: readonly TelemetrySample[], area: SpeedGraphArea): SpeedPoint[][] {
  const pixelsPerMs = area.width / Math.max(area.endMs - area.startMs, 1);
  const runs: SpeedPoint[][] = [];
  samples.forEach((sample, index) => {
    if (sample.speedMps === null) return;
    const x = Math.round((sample.timeMs - area.startMs) * pixelsPerMs);
    const point = { x, speedMps: sample.speedMps };
    const previous = samples[index - 1];
    const isContinued = previous && previous.speedMps !== null && !isFixLost(previous, sample);
    const run = runs.at(-1);
    const last = run?.at(-1);
    if (last?.x === x) last.speedMps = Math.max(last.speedMps, point.speedMps);
    else if (run && isContinued) run.push(point);
    else runs.push([point]);
  });
  return runs;
}

function closeToBaseline(points: readonly Point[], baselineY: number): string {
  return `${formatPolyline(points)}V${baselineY}H${points[0]?.x}Z`;
}

/** Draws the samples from `startMs` to `endMs`, with time proportional to x. */
export function buildSpeedGraph(
  samples: readonly TelemetrySample[],
  area: SpeedGraphArea,
): SpeedGraph {
  const visibleSamples = samples.slice(
    findSampleIndex(samples, area.startMs),
    findSampleIndex(samples, area.endMs + 1),
  );
  const runs = collectRuns(visibleSamples, area);
  const maxSpeedMps = runs.flat().reduce((max, point) => Math.max(max, point.speedMps), 0);
  const pixelsPerMps = (area.height * PEAK_HEIGHT_RATIO) / Math.max(maxSpeedMps, MIN_SCALE_MPS);
  const lines = runs.map((run) =>
    run.map(({ x, speedMps }) => ({ x, y: area.height - speedMps * pixelsPerMps })),
  );
  return {
    linePath: lines.map(formatPolyline).join(''),
    areaPath: lines.map((line) => closeToBaseline(line, area.height)).join(''),
    maxSpeedMps: runs.length > 0 ? maxSpeedMps : null,
  };
}
