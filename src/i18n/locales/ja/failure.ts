import type { Translation } from '../../types';
import type { failure as source } from '../en/failure';

export const failure: Translation<typeof source> = {
  notFoundTitle: 'ページが見つかりません',
  notFoundMessage: 'このリンク先はRoadsealにありません。',
  errorTitle: '問題が発生しました',
  errorMessage: 'この画面を表示できませんでした。クリップに影響はありません。',
  goHome: '最初の画面に戻る',
  stillRecording: '録画は継続中です',
  startupTitle: 'Roadsealを起動できません',
  startupMessage:
    '空き容量を確認してから、Roadsealを終了して開き直してください。アンインストールすると、未バックアップのクリップが消えます。',
};
