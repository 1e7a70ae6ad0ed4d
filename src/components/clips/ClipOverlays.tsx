import type { ClipMenu } from '../../hooks/useClipMenu';
import { ActionSheet } from '../ui';
import { DeleteDialog } from './DeleteDialog';
import { RestoreDialog } from './RestoreDialog';
import { UploadNowDialog } from './UploadNowDialog';

interface ClipOverlaysProps {
  menu: ClipMenu;
}

export function ClipOverlays({ menu }: ClipOverlaysProps) {
  const { overlay, closeOverlay } = menu;
  if (overlay === null) return null;

  switch (overlay.type) {
    case 'menu':
      return (
        <ActionSheet
          title={menu.getMenuTitle(overlay.target)}
          options={menu.getMenuOptions(overlay.target)}
          onClose={closeOverlay}
        />
      );
    case 'delete':
      return <DeleteDialog selection={overlay.selection} onClose={closeOverlay} />;
    case 'restore':
      return <RestoreDialog segments={overlay.segments} onClose={closeOverlay} />;
    case 'upload':
      return <UploadNowDialog segmentIds={overlay.segmentIds} onClose={closeOverlay} />;
  }
}
