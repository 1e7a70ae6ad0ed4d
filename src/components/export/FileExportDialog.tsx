import { useTranslation } from 'react-i18next';

import type { FileExport } from '../../hooks/useExport';
import { Dialog, ProgressBar } from '../ui';

interface FileExportDialogProps {
  fileExport: FileExport;
}

/** The progress of an export, or its failure. Nothing is drawn otherwise. */
export function FileExportDialog({ fileExport }: FileExportDialogProps) {
  const { t } = useTranslation();
  const { isBusy, progress, errorMessage } = fileExport;

  if (errorMessage) {
    return (
      <Dialog
        icon="warning-outline"
        tone="error"
        title={t('export.failed')}
        message={t('export.originalsSafe')}
        errorMessage={errorMessage}
        closeLabel={t('common.close')}
        onClose={fileExport.clearError}
      />
    );
  }
  if (!isBusy) return null;

  const title = t(`export.phase.${progress?.phase ?? 'verifying'}`);
  return (
    <Dialog icon="archive-outline" title={title} onClose={fileExport.cancel}>
      <ProgressBar label={title} fraction={progress?.fraction ?? 0} />
    </Dialog>
  );
}
