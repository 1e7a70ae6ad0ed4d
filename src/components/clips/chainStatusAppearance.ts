import type { Tone } from '../../theme';
import type { ChainStatus } from '../../utils/segmentStatus';
import type { IconName } from '../ui';

export const CHAIN_STATUS_APPEARANCE: Record<ChainStatus, { icon: IconName; tone: Tone }> = {
  sealed: { icon: 'shield', tone: 'primary' },
  intact: { icon: 'shield-checkmark', tone: 'success' },
  modified: { icon: 'alert-circle', tone: 'error' },
  missing: { icon: 'help-circle', tone: 'error' },
  pruned: { icon: 'repeat', tone: 'neutral' },
  inBackup: { icon: 'cloud-done', tone: 'primary' },
  notBackedUp: { icon: 'phone-portrait-outline', tone: 'warning' },
  deleted: { icon: 'trash', tone: 'neutral' },
};
