import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { ProtectReason } from '../../types/domain';
import type { ImpactRelation } from '../../utils/impactRelation';
import { Chip } from '../ui';

interface ProtectionChipProps {
  /** Nothing is drawn for null. */
  reason: ProtectReason | null;
  impactRelation?: ImpactRelation;
}

export function ProtectionChip({ reason, impactRelation }: ProtectionChipProps) {
  const { t } = useTranslation();
  const { formatGForce } = useFormatters();
  if (reason === null) return null;
  if (!impactRelation)
    return <Chip label={t('clips.protected')} icon="lock-closed" tone="warning" />;

  const { position, peakG } = impactRelation;
  const label = t(`clips.impact.${position}`, { force: formatGForce(peakG) });
  // Only the segment that shows the impact is coloured, so that it stands out from its neighbours.
  if (position === 'at') return <Chip label={label} icon="flash" tone="warning" />;
  return <Chip label={label} icon="lock-closed" />;
}
