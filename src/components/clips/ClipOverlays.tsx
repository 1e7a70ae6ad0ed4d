import type { ClipMenu } from '../../hooks/useClipMenu';
import { ActionSheet } from '../ui';
import { DeleteDialog } from './DeleteDialog';
import { RestoreDialog } from './RestoreDialog';
import { SegmentMenu } from './SegmentMenu';
import { UploadNowDialog } from './UploadNowDialog';

interface ClipOverlaysProps {
  menu: ClipMenu;
}

export function ClipOverlays({ menu }: ClipOverlaysProps) {
  const { overlay, closeOverlay } = menu;
  if (overlay === null) return null;

  switch (overlay.type) {
    case 'menu': {
      const { target } = overlay;
      const sheetProps = {
        title: menu.getMenuTitle(target),
        options: menu.getMenuOptions(target),
        onClose: closeOverlay,
      };
      if (target.segment) return <SegmentMenu segment={target.segment} {...sheetProps} />;
      return <ActionSheet isVisible {...sheetProps} />;
    }
    case 'delete':
      return <DeleteDialog selection={overlay.selection} onClose={closeOverlay} />;
    case 'restore':
      return <RestoreDialog segments={overlay.segments} onClose={closeOverlay} />;
    case 'upload':
      return <UploadNowDialog segmentIds={overlay.segmentIds} onClose={closeOverlay} />;
  }
}
