import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useServices } from '../../hooks/useServices';
import { Banner, Dialog } from '../ui';

interface SignOutDialogProps {
  onClose: () => void;
}

export function SignOutDialog({ onClose }: SignOutDialogProps) {
  const { t } = useTranslation();
  const { auth, uploads } = useServices();
  const isRecording = useIsRecording();
  const { pendingCount, failedCount } = useSelector(uploads.summary$);
  const count = pendingCount + failedCount;
  const signOut = useAsyncAction(() => auth.signOut());

  return (
    <Dialog
      icon="log-out-outline"
      title={t('settings.account.signOutTitle')}
      message={t('settings.account.signOutMessage')}
      errorMessage={signOut.errorMessage}
      actions={[
        { label: t('settings.account.signOut'), isBusy: signOut.isBusy, onPress: signOut.run },
      ]}
      onClose={onClose}
    >
      {count > 0 && (
        <Banner tone="warning" message={t('settings.account.signOutPending', { count })} />
      )}
      {isRecording && (
        <Banner tone="warning" icon="videocam" message={t('settings.account.signOutRecording')} />
      )}
    </Dialog>
  );
}
