import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RecordingChip } from '../components/information/RecordingChip';
import { Button, EmptyState, Screen } from '../components/ui';
import { useGoHome } from '../hooks/useGoHome';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const goHome = useGoHome();

  return (
    <Screen>
      <EmptyState
        icon="warning-outline"
        tone="error"
        title={t('failure.errorTitle')}
        message={t('failure.errorMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      >
        <Button variant="ghost" label={t('failure.goHome')} onPress={goHome} />
        <RecordingChip />
      </EmptyState>
    </Screen>
  );
}
