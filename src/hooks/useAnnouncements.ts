import { useSelector } from '@legendapp/state/react';
import { useEffect, useState } from 'react';

import { reportError } from '../services/reportError';
import { useServices } from './useServices';

/** Refreshes the announcements and marks them read. `newIds` keeps their marks for this visit. */
export function useAnnouncements() {
  const service = useServices().announcements;
  const state = useSelector(() => ({ ...service.state$.get() }));
  const [newIds, setNewIds] = useState<string[]>([]);

  const unreadIds = (state.announcements ?? []).filter(({ isRead }) => !isRead).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.includes(id))) setNewIds([...newIds, ...unreadIds]);
  const unreadCount = unreadIds.length;

  useEffect(() => {
    void service.refreshAnnouncements();
  }, [service]);

  useEffect(() => {
    if (unreadCount === 0) return;
    service.markAllRead().catch((error) => reportError('marking announcements read', error));
  }, [service, unreadCount]);

  return { ...state, newIds, refresh: () => void service.refreshAnnouncements() };
}
