import type { GpsSample, ManifestSegment } from './schema';

/** About a centimetre. Fixed notation matters too: GPX has no exponents. */
const COORDINATE_DECIMALS = 7;

/** The content of `SHA256SUMS`, as `sha256sum -c` reads it. */
export function buildChecksums(files: readonly { fileName: string; sha256: string }[]): string {
  return files.map(({ fileName, sha256 }) => `${sha256}  ${fileName}\n`).join('');
}

function formatTrackPoint({ t, lat, lon }: GpsSample): string {
  const position = `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
  return `      <trkpt ${position}><time>${t}</time></trkpt>`;
}

/** The content of `route.gpx`. The track is broken wherever a segment has no samples. */
export function buildRouteGpx(segments: readonly Pick<ManifestSegment, 'gpsSamples'>[]): string {
  const runs: GpsSample[][] = [[]];
  for (const { gpsSamples } of segments) {
    if (gpsSamples?.length) runs.at(-1)?.push(...gpsSamples);
    else runs.push([]);
  }
  const trackSegments = runs
    .filter((run) => run.length > 0)
    .flatMap((run) => ['    <trkseg>', ...run.map(formatTrackPoint), '    </trkseg>']);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Roadseal" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    ...trackSegments,
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
