import { computed, observable, type Observable } from '@legendapp/state';
import { z } from 'zod';

import { getErrorCode, ServiceError } from '../api/errors';
import { announcementListSchema } from '../api/replySchemas';
import { reportFailure } from '../api/reportFailure';
import type { BackupDependencies, SessionContext } from '../session/dependencies';
import { SyncJob } from '../session/SyncJob';
import type { Announcement, AnnouncementService, AnnouncementState } from './types';

const CACHE_NAME = 'announcements';
const cacheSchema = z.array(announcementListSchema.element.extend({ isRead: z.boolean() }));

const createEmptyState = (): AnnouncementState => ({
  announcements: null,
  isLoading: false,
  errorCode: null,
});

function createAnnouncementSync(context: SessionContext, state$: Observable<AnnouncementState>) {
  const { session, platform, settings } = context;
  const updateState = (patch: Partial<AnnouncementState>) => {
    if (!session.isClosed) state$.set({ ...state$.peek(), ...patch });
  };
  const getAnnouncements = () => state$.peek().announcements;

  function saveAnnouncements(announcements: Announcement[]): Promise<void> {
    updateState({ announcements });
    return session.storage.writeValue(CACHE_NAME, announcements);
  }

  const job = new SyncJob('refreshing announcements', session, platform, async () => {
    updateState({ isLoading: true });
    try {
      if (platform.network.getValue() === 'none') {
        throw new ServiceError('network_unavailable', 'the phone has no network');
      }
      const { locale } = settings.settings$.peek();
      const latest = await session.sendRequest((api) => api.listAnnouncements(locale));
      const readIds = new Set(getAnnouncements()?.flatMap(({ id, isRead }) => (isRead ? id : [])));
      await saveAnnouncements(latest.map((entry) => ({ ...entry, isRead: readIds.has(entry.id) })));
      updateState({ isLoading: false, errorCode: null });
    } catch (error) {
      updateState({ isLoading: false, errorCode: getErrorCode(error) });
      throw error;
    }
  });

  return {
    async start(): Promise<void> {
      session.addCleanup(() => state$.set(createEmptyState()));
      updateState({ announcements: await session.storage.readValue(CACHE_NAME, cacheSchema) });
      session.addCleanup(settings.settings$.locale.onChange(() => job.requestRun()));
      session.addCleanup(
        platform.appState.subscribe((appState) => appState === 'foreground' && job.requestRun()),
      );
      job.requestRun();
    },

    refreshAnnouncements: () =>
      job.runNow().catch((error: unknown) => reportFailure('refreshing announcements', error)),

    async markAllRead(): Promise<void> {
      const announcements = getAnnouncements();
      if (!announcements?.some(({ isRead }) => !isRead)) return;
      await saveAnnouncements(announcements.map((entry) => ({ ...entry, isRead: true })));
    },
  };
}

export function createAnnouncementService(dependencies: BackupDependencies): AnnouncementService {
  const state$ = observable(createEmptyState());
  const { findValue: findSync } = dependencies.sessions.createPerSession((session) =>
    createAnnouncementSync({ ...dependencies, session }, state$),
  );

  return {
    state$,
    unreadCount$: computed(
      () => state$.get().announcements?.filter(({ isRead }) => !isRead).length ?? 0,
    ),
    refreshAnnouncements: async () => findSync()?.refreshAnnouncements(),
    markAllRead: async () => findSync()?.markAllRead(),
  };
}
