import type { Translation } from '../../types';
import type { shares as source } from '../en/shares';

export const shares: Translation<typeof source> = {
  title: '共有リンク',
  message:
    '{{date}} {{start}}〜{{end}}（UTC{{offset}}）のドライブレコーダー映像です。リンクを開くと、アプリやアカウントなしで再生し、改ざんの有無を確認できます。リンクの有効期限は{{expiry}}です。\n{{url}}',
  send: 'リンクを送る',
  status: {
    active: '有効',
    expired: '期限切れ',
    revoked: '無効',
  },
  expires: '{{date}}まで有効',
  created: '{{date}}に作成',
  revoke: {
    action: '無効にする',
    title: 'リンクを無効にしますか？',
    body: 'リンクはすぐに使えなくなります。ダウンロード済みのファイルは相手の手元に残ります。',
    confirm: 'リンクを無効にする',
  },
  empty: {
    title: '共有リンクはありません',
    body: 'クリップを開いて書き出すと、保険会社にリンクを送れます。',
  },
  failed: 'リンクを読み込めませんでした',
};
