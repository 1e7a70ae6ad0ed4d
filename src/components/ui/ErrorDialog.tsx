import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface ErrorDialogProps {
  /** The dialog is closed while this is null. */
  message: string | null;
  onClose: () => void;
}

export function ErrorDialog({ message, onClose }: ErrorDialogProps) {
  const { t } = useTranslation();
  if (message === null) return null;

  return (
    <Dialog
      icon="alert-circle"
      tone="error"
      title={t('failure.errorTitle')}
      message={message}
      closeLabel={t('common.close')}
      onClose={onClose}
    />
  );
}
