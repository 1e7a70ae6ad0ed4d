import { useTranslation } from 'react-i18next';

import type { ActionSheetOption } from '../components/ui';
import type { Segment, SegmentSelection } from '../services/segments/types';
import { useServices } from './useServices';

/** The menu options that protect or release one segment. */
export function useProtectionOptions(segment: Segment): ActionSheetOption[] {
  const { t } = useTranslation();
  const { segments, platform } = useServices();
  const selection = { segmentId: segment.id };

  function protectSelection(target: SegmentSelection) {
    segments.protectSegments(target);
    platform.haptics.playFeedback('success');
  }

  const protect: ActionSheetOption = {
    icon: 'lock-closed-outline',
    label: t('clips.clip.protect'),
    onPress: () => protectSelection(selection),
  };
  const protectAround: ActionSheetOption = {
    icon: 'time-outline',
    label: t('clips.clip.protectAround'),
    onPress: () => protectSelection(segments.getSurroundingRange(segment.id) ?? selection),
  };
  const release: ActionSheetOption = {
    icon: 'lock-open-outline',
    label: t('clips.clip.release'),
    onPress: () => segments.releaseSegments(selection),
  };
  return segment.isProtected ? [protectAround, release] : [protect, protectAround];
}
