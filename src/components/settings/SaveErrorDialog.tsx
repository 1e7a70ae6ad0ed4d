import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui';

interface SaveErrorDialogProps {
  /** The dialog is closed while this is null. */
  message: string | null;
  onClose: () => void;
}

export function SaveErrorDialog({ message, onClose }: SaveErrorDialogProps) {
  const { t } = useTranslation();
  if (message === null) return null;

  return (
    <Dialog
      isVisible
      icon="alert-circle"
      tone="error"
      title={t('failure.errorTitle')}
      message={message}
      closeLabel={t('common.close')}
      onClose={onClose}
    />
  );
}
