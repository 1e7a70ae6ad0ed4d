import { useTranslation } from 'react-i18next';

import type { Share } from '../services/shares/types';
import { formatUtcOffset } from '../telemetry';
import { useAsyncAction } from './useAsyncAction';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';
import { useTripOffset } from './useTripOffset';

/** Opens the share sheet with a message that names the footage's time and the link's expiry. */
export function useSendShare() {
  const { t } = useTranslation();
  const { shareSheet } = useServices().platform;
  const { formatDate, formatTime } = useFormatters();
  const getTripOffset = useTripOffset();

  return useAsyncAction((share: Share) => {
    const utcOffsetMinutes = getTripOffset(share.tripId);
    return shareSheet.shareText(
      t('shares.message', {
        date: formatDate(share.startedAt, utcOffsetMinutes),
        start: formatTime(share.startedAt, utcOffsetMinutes),
        end: formatTime(share.endedAt, utcOffsetMinutes),
        offset: formatUtcOffset(utcOffsetMinutes),
        expiry: formatDate(share.expiresAt),
        url: share.url,
      }),
    );
  });
}
