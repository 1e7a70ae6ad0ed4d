import { useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionSheetOption } from '../components/ui';
import type { Segment, SegmentSelection, Trip } from '../services/segments/types';
import {
  canDeleteSegment,
  canRestoreSegment,
  hasVideo,
  isAwaitingUpload,
} from '../utils/segmentStatus';
import { useFormatters } from './useFormatters';
import { useProtection } from './useProtection';
import { useServices } from './useServices';

/** A whole trip, or one segment of it. */
export interface ClipTarget {
  trip: Trip;
  segment?: Segment;
}

/** At most one is open, since iOS presents one modal at a time. */
export type ClipOverlay =
  | { type: 'menu'; target: ClipTarget }
  | { type: 'delete'; selection: SegmentSelection }
  | { type: 'restore'; segments: Segment[] }
  | { type: 'upload'; segmentIds: string[] };

export type ClipMenu = ReturnType<typeof useClipMenu>;

/** The menu of a segment or a trip, and the dialogs that its options open. */
export function useClipMenu() {
  const { t } = useTranslation();
  const router = useRouter();
  const { platform, segments } = useServices();
  const { formatDayAndTime, formatTime } = useFormatters();
  const [overlay, setOverlay] = useState<ClipOverlay | null>(null);

  const protection = useProtection();

  function getMenuTitle({ trip, segment }: ClipTarget): string {
    if (!segment) return formatDayAndTime(trip.startedAt, trip.utcOffsetMinutes);
    const time = formatTime(segment.startedAt, trip.utcOffsetMinutes);
    return t('clips.clip.title', { number: segment.index + 1, time });
  }

  function getMenuOptions({ trip, segment }: ClipTarget): ActionSheetOption[] {
    const scope = segment ? 'clip' : 'trip';
    const selection = segment ? { segmentId: segment.id } : { tripId: trip.id };
    const targets = segments.getSegments(selection);
    const restorable = targets.filter(canRestoreSegment);
    const segmentIds = targets.filter(isAwaitingUpload).map(({ id }) => id);

    const options: (ActionSheetOption | false)[] = [
      ...(segment
        ? protection.getSegmentOptions(segment)
        : protection.getTripOptions(trip.id, targets)),
      segmentIds.length > 0 && {
        label: t('clips.uploadNow.action'),
        icon: 'cloud-upload-outline',
        onPress: () => setOverlay({ type: 'upload', segmentIds }),
      },
      restorable.length > 0 && {
        label: t('clips.clip.restore'),
        icon: 'cloud-download-outline',
        onPress: () => setOverlay({ type: 'restore', segments: restorable }),
      },
      {
        label: t(`clips.${scope}.verify`),
        icon: 'shield-checkmark-outline',
        onPress: () => router.push({ pathname: '/verify', params: selection }),
      },
      targets.some(hasVideo) && {
        label: t(`clips.${scope}.export`),
        icon: 'share-outline',
        onPress: () => router.push({ pathname: '/export', params: selection }),
      },
      targets.some(canDeleteSegment) && {
        label: t(`clips.${scope}.delete`),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => setOverlay({ type: 'delete', selection }),
      },
    ];
    return options.filter((option) => option !== false);
  }

  const openMenu = useCallback(
    (target: ClipTarget) => {
      platform.haptics.playFeedback('selection');
      setOverlay({ type: 'menu', target });
    },
    [platform],
  );
  const openUploadDialog = useCallback(
    (segmentIds: string[]) => setOverlay({ type: 'upload', segmentIds }),
    [],
  );

  return {
    overlay,
    errorMessage: protection.errorMessage,
    clearError: protection.clearError,
    getMenuTitle,
    getMenuOptions,
    openMenu,
    openUploadDialog,
    closeOverlay: () => setOverlay(null),
  };
}
