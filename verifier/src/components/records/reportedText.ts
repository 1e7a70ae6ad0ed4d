import type { TFunction } from 'i18next';

import type { ManifestSegment } from '../../../../src/evidence';

/** Any other value is shown as the phone wrote it. */
export function describeCamera(t: TFunction, { camera }: ManifestSegment): string {
  return camera === 'rear' || camera === 'front' ? t(`reported.cameras.${camera}`) : camera;
}

export function describeAudio(t: TFunction, { hasAudio }: ManifestSegment): string {
  return t(hasAudio ? 'reported.audioOn' : 'reported.audioOff');
}
