import { useTranslation } from 'react-i18next';

import { RecordingChip } from '../components/information/RecordingChip';
import { EmptyState, Screen } from '../components/ui';
import { useGoHome } from '../hooks/useGoHome';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const goHome = useGoHome();

  return (
    <Screen>
      <EmptyState
        icon="trail-sign-outline"
        title={t('failure.notFoundTitle')}
        message={t('failure.notFoundMessage')}
        action={{ label: t('failure.goHome'), onPress: goHome }}
      >
        <RecordingChip />
      </EmptyState>
    </Screen>
  );
}
