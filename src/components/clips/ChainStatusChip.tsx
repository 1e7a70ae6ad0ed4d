import { useTranslation } from 'react-i18next';

import type { ChainStatus } from '../../utils/segmentStatus';
import { Chip } from '../ui';
import { CHAIN_STATUS_APPEARANCE } from './chainStatusAppearance';

interface ChainStatusChipProps {
  status: ChainStatus;
}

export function ChainStatusChip({ status }: ChainStatusChipProps) {
  const { t } = useTranslation();
  return <Chip label={t(`clips.chain.${status}`)} {...CHAIN_STATUS_APPEARANCE[status]} />;
}
