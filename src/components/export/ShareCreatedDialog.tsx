import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useSendShare } from '../../hooks/useSendShare';
import type { Share } from '../../services/shares/types';
import { Card, Dialog, Text } from '../ui';

interface ShareCreatedDialogProps {
  share: Share;
  onClose: () => void;
}

export function ShareCreatedDialog({ share, onClose }: ShareCreatedDialogProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sending = useSendShare();

  return (
    <Dialog
      icon="link"
      tone="success"
      title={t('export.link.created')}
      message={t('export.link.createdBody', { expiry: formatDate(share.expiresAt) })}
      errorMessage={sending.errorMessage}
      actions={[
        { icon: 'share-outline', label: t('shares.send'), onPress: () => sending.run(share) },
      ]}
      closeLabel={t('common.done')}
      onClose={onClose}
    >
      <Card>
        <Text variant="caption" isMono selectable>
          {share.url}
        </Text>
      </Card>
    </Dialog>
  );
}
