import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RevokeShareDialog } from '../components/export/RevokeShareDialog';
import { ShareCard } from '../components/export/ShareCard';
import { EmptyState, Screen, Spinner, StackHeader } from '../components/ui';
import { useAsyncQuery } from '../hooks/useAsyncQuery';
import { useServices } from '../hooks/useServices';

export function SharesScreen() {
  const { t } = useTranslation();
  const { shares } = useServices();
  const query = useAsyncQuery(useCallback(() => shares.listShares(), [shares]));
  const [revokingShareId, setRevokingShareId] = useState<string | null>(null);

  return (
    <Screen header={<StackHeader title={t('shares.title')} />}>
      {query.status === 'running' && <Spinner size="large" />}
      {query.status === 'failed' && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('shares.failed')}
          message={query.errorMessage}
          action={{ label: t('common.retry'), onPress: query.restart }}
        />
      )}
      {query.result?.length === 0 && (
        <EmptyState icon="link" title={t('shares.empty.title')} message={t('shares.empty.body')} />
      )}
      {query.result?.map((share) => (
        <ShareCard key={share.id} share={share} onRevoke={() => setRevokingShareId(share.id)} />
      ))}
      {revokingShareId !== null && (
        <RevokeShareDialog
          shareId={revokingShareId}
          onClose={() => setRevokingShareId(null)}
          onRevoked={query.restart}
        />
      )}
    </Screen>
  );
}
