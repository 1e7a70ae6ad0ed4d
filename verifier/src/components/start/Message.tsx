import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

import type { Tone } from '../../utils/tone';
import { IconTile } from '../ui/IconTile';
import styles from './Message.module.css';

interface Props {
  icon: IconType;
  tone: Tone;
  role: 'alert' | 'status';
  title: string;
  body: string;
  children: ReactNode;
}

/** A centred page for a state without a report. */
export function Message({ icon, tone, role, title, body, children }: Props) {
  return (
    <div className={styles.message}>
      <IconTile icon={icon} tone={tone} size="large" />
      <div role={role} className={styles.text}>
        <h1>{title}</h1>
        <p>{body}</p>
      </div>
      {children}
    </div>
  );
}
