import { useState } from 'react';

import type { ExportRange } from '../services/export/types';
import type { Share, ShareExpiryDays } from '../services/shares/types';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

export function useShareCreation(range: ExportRange) {
  const { shares, platform } = useServices();
  const [expiryDays, setExpiryDays] = useState<ShareExpiryDays>(30);
  const [share, setShare] = useState<Share | null>(null);
  const creation = useAsyncAction(async () => {
    setShare(await shares.createShare(range, expiryDays));
    platform.haptics.playFeedback('success');
  });

  return { expiryDays, setExpiryDays, creation, share, clearShare: () => setShare(null) };
}
