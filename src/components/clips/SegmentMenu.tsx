import { useProtectionOptions } from '../../hooks/useProtectionOptions';
import type { Segment } from '../../services/segments/types';
import { hasVideo } from '../../utils/segmentStatus';
import { ActionSheet, type ActionSheetOption } from '../ui';

interface SegmentMenuProps {
  segment: Segment;
  title: string;
  /** Listed after the protection options. */
  options: ActionSheetOption[];
  onClose: () => void;
}

export function SegmentMenu({ segment, title, options, onClose }: SegmentMenuProps) {
  const protectionOptions = useProtectionOptions(segment);
  return (
    <ActionSheet
      isVisible
      title={title}
      options={hasVideo(segment) ? [...protectionOptions, ...options] : options}
      onClose={onClose}
    />
  );
}
