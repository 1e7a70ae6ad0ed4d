import { useTranslation } from 'react-i18next';

import { SessionExpiredBanner } from '../components/account/SessionExpiredBanner';
import { AnnouncementCard } from '../components/announcements/AnnouncementCard';
import { Banner, EmptyState, Screen, Spinner, StackHeader } from '../components/ui';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { toErrorKey } from '../i18n/errorKeys';

export function AnnouncementsScreen() {
  const { t } = useTranslation();
  const { announcements, errorCode, isLoading, newIds, refresh } = useAnnouncements();
  const retryAction = { label: t('common.retry'), isBusy: isLoading, onPress: refresh };

  function renderContent() {
    if (announcements === null && errorCode === null) return <Spinner size="large" />;
    if (announcements === null) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('announcements.errorTitle')}
          message={t(`errors.${toErrorKey(errorCode)}`)}
          action={retryAction}
        />
      );
    }
    if (announcements.length === 0) {
      return (
        <EmptyState
          icon="notifications-outline"
          title={t('announcements.emptyTitle')}
          message={t('announcements.emptyMessage')}
        />
      );
    }
    return announcements.map((announcement) => (
      <AnnouncementCard
        key={announcement.id}
        announcement={announcement}
        isNew={newIds.includes(announcement.id)}
      />
    ));
  }

  return (
    <Screen header={<StackHeader title={t('announcements.title')} />}>
      <SessionExpiredBanner />
      {announcements !== null && errorCode !== null && errorCode !== 'session_expired' && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t(
            errorCode === 'network_unavailable'
              ? 'announcements.cachedOffline'
              : 'announcements.cachedError',
          )}
          action={retryAction}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
