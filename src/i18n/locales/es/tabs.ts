import type { Translation } from '../../types';
import type { tabs as source } from '../en/tabs';

export const tabs: Translation<typeof source> = {
  record: 'Grabar',
  clips: 'Clips',
  uploads: 'Subidas',
  settings: 'Ajustes',
  recordingLabel: 'Grabar, grabando ahora',
  recording: 'Grabando',
};
