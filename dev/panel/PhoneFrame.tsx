import dayjs from 'dayjs';
import type { RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import styles from './PhoneFrame.module.css';
import type { Phone } from './usePhone';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const MARGIN = 64;
const NETWORK_LABELS = { wifi: 'Wi-Fi', cellular: '5G', none: 'Offline' };

interface Props {
  frameRef: RefObject<HTMLIFrameElement | null>;
  phone: Phone | null;
}

export function PhoneFrame({ frameRef, phone }: Props) {
  const isLandscape = phone?.controls.orientation === 'landscape';
  const size = isLandscape ? LANDSCAPE : PORTRAIT;
  const scale = Math.min(1, (useWindowDimensions().height - MARGIN) / size.height);
  return (
    <div style={{ width: size.width * scale, height: size.height * scale }}>
      <div className={styles.screen} style={{ ...size, scale }} data-landscape={isLandscape}>
        <iframe ref={frameRef} title="Roadseal" src="/" allow="clipboard-write; fullscreen" />
        {phone && !isLandscape && (
          <div className={styles.statusBar}>
            <span>{dayjs(phone.wallClockMs).format('H:mm')}</span>
            <span>{NETWORK_LABELS[phone.controls.network]}</span>
          </div>
        )}
        <div className={styles.cameraCutout} />
        <div className={styles.homeBar} />
      </div>
    </div>
  );
}
