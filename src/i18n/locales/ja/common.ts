import type { Translation } from '../../types';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  appName: 'Roadseal',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  continue: '続ける',
  dismiss: 'メッセージを閉じる',
  done: '完了',
  loading: '読み込み中',
  retry: '再試行',
  showPassword: 'パスワードを表示',
  hidePassword: 'パスワードを隠す',
  language: '言語',
  clipCount_other: '{{count}}クリップ',
};
