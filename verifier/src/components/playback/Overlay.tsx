import { useTranslation } from 'react-i18next';

import {
  formatOverlayTime,
  formatPosition,
  formatSpeed,
  SPEED_UNIT_SYMBOLS,
  type TelemetrySample,
} from '../../../../src/telemetry';
import type { Units } from '../../../../src/types/domain';
import styles from './Overlay.module.css';

interface Props {
  timeMs: number;
  utcOffsetMinutes: number;
  sample: TelemetrySample | null;
  units: Units;
}

export function Overlay({ timeMs, utcOffsetMinutes, sample, units }: Props) {
  const { t } = useTranslation();
  return (
    <div className={styles.overlay} role="group" aria-label={t('player.overlay')}>
      <div>
        <p>{formatOverlayTime(timeMs, utcOffsetMinutes)}</p>
        <p>{sample ? formatPosition(sample) : t('player.noGps')}</p>
      </div>
      <p className={styles.speed}>
        <strong>{formatSpeed(sample?.speedMps ?? null, units)}</strong> {SPEED_UNIT_SYMBOLS[units]}
      </p>
    </div>
  );
}
