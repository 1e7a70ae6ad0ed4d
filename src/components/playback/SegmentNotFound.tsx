import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '../ui';

/** For a link to a segment or a trip that the signed-in user does not have. */
export function SegmentNotFound() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="film-outline"
        title={t('playback.notFound.title')}
        message={t('playback.notFound.body')}
        action={{ label: t('playback.notFound.action'), onPress: () => router.dismissTo('/clips') }}
      />
    </Screen>
  );
}
