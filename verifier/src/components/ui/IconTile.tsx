import type { IconType } from 'react-icons';

import type { Tone } from '../../utils/tone';
import styles from './IconTile.module.css';

interface Props {
  icon: IconType;
  tone?: Tone;
  size?: 'medium' | 'large';
}

export function IconTile({ icon: Icon, tone = 'primary', size = 'medium' }: Props) {
  return (
    <span className={styles.tile} data-tone={tone} data-size={size}>
      <Icon aria-hidden size="52%" />
    </span>
  );
}
