import type { Translation } from '../../types';
import type { tabs as source } from '../en/tabs';

export const tabs: Translation<typeof source> = {
  record: '녹화',
  clips: '클립',
  uploads: '업로드',
  settings: '설정',
  recordingLabel: '녹화, 현재 녹화 중',
  recording: '녹화 중',
};
