import type { ObservableReadable } from '@legendapp/state';

import type { ErrorCode } from '../api/errors';

export interface Announcement {
  id: string;
  title: string;
  body: string;
  publishedAt: string;
  isRead: boolean;
}

export interface AnnouncementState {
  /** Newest first. Null until the cache or the server has supplied a list. */
  announcements: Announcement[] | null;
  isLoading: boolean;
  /** Set when the last refresh failed; `announcements` is then the cached list. */
  errorCode: ErrorCode | null;
}

/** Refreshes by itself at sign-in, on return to the foreground and when the locale changes. */
export interface AnnouncementService {
  readonly state$: ObservableReadable<AnnouncementState>;
  readonly unreadCount$: ObservableReadable<number>;
  /** Reports a failure through `state$`. */
  refreshAnnouncements(): Promise<void>;
  markAllRead(): Promise<void>;
}
