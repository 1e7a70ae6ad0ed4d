import type { Translation } from '../../types';
import type { announcements as source } from '../en/announcements';

export const announcements: Translation<typeof source> = {
  title: 'お知らせ',
  unread: '新着',
  emptyTitle: 'お知らせはありません',
  emptyMessage: 'Roadsealからのお知らせがここに表示されます。',
  errorTitle: 'お知らせを読み込めません',
  cachedOffline: 'オフラインのため、端末に保存されたお知らせを表示しています。',
  cachedError: '新しいお知らせを確認できないため、保存済みのものを表示しています。',
};
