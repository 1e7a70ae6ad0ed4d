import { useTranslation } from 'react-i18next';

import { Card, EmptyState, Screen, Text } from '../components/ui';

interface StartupFailureScreenProps {
  /** The technical cause, for a driver to pass on. */
  detail: string | undefined;
}

export function StartupFailureScreen({ detail }: StartupFailureScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="error"
        title={t('failure.startupTitle')}
        message={t('failure.startupMessage')}
      >
        <Card>
          <Text variant="caption" color="secondaryText" isMono selectable>
            {detail}
          </Text>
        </Card>
      </EmptyState>
    </Screen>
  );
}
