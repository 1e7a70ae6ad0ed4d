import type { Translation } from '../../types';
import type { deleteAccount as source } from '../en/deleteAccount';

export const deleteAccount: Translation<typeof source> = {
  title: 'アカウントを削除',
  heading: 'この操作は取り消せません',
  message: '{{email}} を削除すると、次のデータが完全に消去されます。',
  phoneTitle: 'この端末のすべてのクリップ',
  phoneDescription: '保護したクリップも含みます',
  backupTitle: 'バックアップ全体',
  backupDescription: '映像、ルート、封印の記録',
  sharesTitle: '共有したリンク',
  sharesDescription: 'すぐに開けなくなります',
  exportFirst: '保険請求などに必要な映像は、先にZIPで書き出してください。',
  stopsRecording: '現在の録画も停止します。',
  // Latin letters, because the field turns off the suggestions that convert kana to kanji.
  confirmationWord: 'DELETE',
  confirmationLabel: '確認のため「{{word}}」と入力',
  googleNote: 'Googleで本人確認を行います。',
  wrongPassword: 'パスワードが違います。',
  wrongGoogleAccount: 'ログインに使用したGoogleアカウントを選んでください。',
  offline: 'オフラインです。アカウントを削除するにはインターネットに接続してください。',
  submit: 'すべて削除する',
  deleting: '削除しています…',
};
