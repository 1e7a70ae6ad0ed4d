import { useTranslation } from 'react-i18next';

import type { ProtectReason } from '../../types/domain';
import { Chip } from '../ui';

interface ProtectionChipProps {
  /** Nothing is drawn for null. */
  reason: ProtectReason | null;
}

export function ProtectionChip({ reason }: ProtectionChipProps) {
  const { t } = useTranslation();
  if (reason === null) return null;
  return <Chip label={t(`clips.protection.${reason}`)} icon="lock-closed" tone="warning" />;
}
