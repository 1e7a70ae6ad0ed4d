import { useTranslation } from 'react-i18next';

import type { IconName } from '../components/ui';
import type { Tone } from '../theme';

export interface RecordNotice {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

const APPEARANCE = {
  stalled: { icon: 'alert-circle', tone: 'error' },
  cameraInterrupted: { icon: 'videocam-off', tone: 'error' },
  storageFull: { icon: 'server', tone: 'error' },
  overheated: { icon: 'thermometer', tone: 'error' },
  startFailed: { icon: 'alert-circle', tone: 'error' },
  failed: { icon: 'alert-circle', tone: 'error' },
  protected: { icon: 'lock-closed', tone: 'warning' },
  hot: { icon: 'thermometer', tone: 'warning' },
  microphonePaused: { icon: 'mic-off', tone: 'neutral' },
  storageLow: { icon: 'server', tone: 'warning' },
  clockAhead: { icon: 'time', tone: 'warning' },
} satisfies Record<string, Pick<RecordNotice, 'icon' | 'tone'>>;

/** Returns a function that creates a notice whose texts take no values. */
export function useNoticeFactory() {
  const { t } = useTranslation();
  return (id: keyof typeof APPEARANCE): RecordNotice => ({
    id,
    ...APPEARANCE[id],
    title: t(`record.notice.${id}.title`),
    body: t(`record.notice.${id}.body`),
  });
}
