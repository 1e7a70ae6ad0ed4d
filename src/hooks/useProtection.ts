import { useTranslation } from 'react-i18next';

import type { ActionSheetOption } from '../components/ui';
import type { Segment, SegmentSelection } from '../services/segments/types';
import { hasVideo } from '../utils/segmentStatus';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

/** The menu options that protect or release a segment or a trip, and their failure. */
export function useProtection() {
  const { t } = useTranslation();
  const { segments, platform } = useServices();
  const { run, errorMessage, clearError } = useAsyncAction((update: () => void) => {
    update();
    platform.haptics.playFeedback('success');
  });

  function createProtectOption(label: string, selection: SegmentSelection): ActionSheetOption {
    const onPress = () => run(() => segments.protectSegments(selection));
    return { icon: 'lock-closed-outline', label, onPress };
  }

  function createReleaseOption(label: string, selection: SegmentSelection): ActionSheetOption {
    const onPress = () => run(() => segments.releaseSegments(selection));
    return { icon: 'lock-open-outline', label, onPress };
  }

  function getSegmentOptions(segment: Segment): ActionSheetOption[] {
    if (!hasVideo(segment)) return [];
    const selection = { segmentId: segment.id };
    const protectAround: ActionSheetOption = {
      icon: 'time-outline',
      label: t('clips.clip.protectAround'),
      onPress: () =>
        run(() => segments.protectSegments(segments.getSurroundingRange(segment.id) ?? selection)),
    };
    return segment.isProtected
      ? [protectAround, createReleaseOption(t('clips.clip.release'), selection)]
      : [createProtectOption(t('clips.clip.protect'), selection), protectAround];
  }

  function getTripOptions(tripId: string, tripSegments: readonly Segment[]): ActionSheetOption[] {
    const options: ActionSheetOption[] = [];
    if (tripSegments.some((segment) => hasVideo(segment) && !segment.isProtected)) {
      options.push(createProtectOption(t('clips.trip.protect'), { tripId }));
    }
    if (tripSegments.some(({ isProtected }) => isProtected)) {
      options.push(createReleaseOption(t('clips.trip.release'), { tripId }));
    }
    return options;
  }

  return { getSegmentOptions, getTripOptions, errorMessage, clearError };
}
