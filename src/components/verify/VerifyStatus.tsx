import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AsyncQuery } from '../../hooks/useAsyncQuery';
import { spacing } from '../../theme';
import { Button, EmptyState, ProgressBar } from '../ui';

interface VerifyStatusProps {
  query: AsyncQuery<unknown>;
}

/** Every state of a verification that has no report. */
export function VerifyStatus({ query }: VerifyStatusProps) {
  const { t } = useTranslation();
  const { status, progress } = query;
  const restartAction = { label: t('verify.again'), onPress: query.restart };

  switch (status) {
    case 'running':
      return (
        <EmptyState
          icon="shield-half"
          title={t('verify.running')}
          message={progress ? t('verify.progress', { ...progress }) : t('common.loading')}
        >
          <View style={styles.progress}>
            <ProgressBar
              label={t('verify.running')}
              fraction={progress ? progress.completed / progress.total : 0}
            />
            <Button variant="secondary" label={t('common.cancel')} onPress={query.cancel} />
          </View>
        </EmptyState>
      );
    case 'cancelled':
      return (
        <EmptyState
          icon="shield-outline"
          tone="neutral"
          title={t('verify.cancelled.title')}
          message={t('verify.cancelled.body')}
          action={restartAction}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="warning-outline"
          tone="warning"
          title={t('verify.failed')}
          message={query.errorMessage}
          action={restartAction}
        />
      );
    case 'done':
      return (
        <EmptyState
          icon="shield-outline"
          title={t('verify.empty.title')}
          message={t('verify.empty.body')}
        />
      );
  }
}

const styles = StyleSheet.create({
  progress: { width: 220, gap: spacing.lg },
});
