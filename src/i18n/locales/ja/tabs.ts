import type { Translation } from '../../types';
import type { tabs as source } from '../en/tabs';

export const tabs: Translation<typeof source> = {
  record: '録画',
  clips: 'クリップ',
  uploads: 'アップロード',
  settings: '設定',
  recordingLabel: '録画、現在録画中',
  recording: '録画中',
};
