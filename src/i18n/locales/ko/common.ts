import type { Translation } from '../../types';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  appName: 'Roadseal',
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  continue: '계속',
  dismiss: '알림 닫기',
  done: '완료',
  loading: '불러오는 중',
  retry: '다시 시도',
  showPassword: '비밀번호 표시',
  hidePassword: '비밀번호 숨기기',
  language: '언어',
  clipCount_other: '클립 {{count}}개',
};
