import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { UploadStatus } from '../../services/uploads/types';
import { Button } from '../ui';

interface UploadRemedyButtonProps {
  status: UploadStatus;
}

/** Opens the screen that ends a wait. Nothing is drawn for a status that has none. */
export function UploadRemedyButton({ status }: UploadRemedyButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  if (status === 'sign_in_needed') {
    return <Button label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />;
  }
  if (status === 'backup_full') {
    return <Button label={t('uploads.freeSpace')} onPress={() => router.push('/backup-storage')} />;
  }
  return null;
}
