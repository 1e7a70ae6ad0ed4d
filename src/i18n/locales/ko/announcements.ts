import type { Translation } from '../../types';
import type { announcements as source } from '../en/announcements';

export const announcements: Translation<typeof source> = {
  title: '공지사항',
  unread: '새 소식',
  emptyTitle: '공지사항이 없습니다',
  emptyMessage: 'Roadseal 소식이 여기에 표시됩니다.',
  errorTitle: '공지사항을 불러오지 못했습니다',
  cachedOffline: '오프라인 상태입니다. 휴대폰에 저장된 공지사항을 표시합니다.',
  cachedError: '새 공지사항을 확인하지 못해 저장된 내용을 표시합니다.',
};
