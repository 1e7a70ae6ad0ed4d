import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { Dialog } from '../ui';

interface RevokeShareDialogProps {
  shareId: string;
  onClose: () => void;
  onRevoked: () => void;
}

export function RevokeShareDialog({ shareId, onClose, onRevoked }: RevokeShareDialogProps) {
  const { t } = useTranslation();
  const { shares } = useServices();
  const { run, isBusy, errorMessage } = useAsyncAction(async () => {
    await shares.revokeShare(shareId);
    onClose();
    onRevoked();
  });

  return (
    <Dialog
      icon="unlink"
      tone="error"
      title={t('shares.revoke.title')}
      message={t('shares.revoke.body')}
      errorMessage={errorMessage}
      actions={[
        { label: t('shares.revoke.confirm'), variant: 'destructive', isBusy, onPress: run },
      ]}
      onClose={onClose}
    />
  );
}
