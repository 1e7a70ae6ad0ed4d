import type { Translation } from '../../types';
import type { exportScreen as source } from '../en/export';

export const exportScreen: Translation<typeof source> = {
  title: '証拠を書き出す',
  scope: {
    label: '書き出す範囲',
    segment: 'このクリップ',
    incident: '前後2分',
    trip: '走行全体',
  },
  routeNotice: '相手に見えるのはこの区間のルートだけです。',
  verdict: {
    pass: '相手への表示：改変なし',
    warn: '相手には注意事項が表示されます',
    fail: '相手には検証失敗と表示されます',
    withoutVideo_other: '{{count}}件のクリップに動画がありません',
    gpsWithheld: '一部のGPS位置が残っていません',
    offline: 'サーバーでの確認にはインターネット接続が必要です。',
    details: '詳細を見る',
  },
  link: {
    section: 'リンクを送る',
    body: '保険会社や警察が、アプリもアカウントもなしで再生・検証できます。',
    expiry: 'リンクの有効期間',
    days_other: '{{count}}日',
    create: 'リンクを作成',
    uploadAndCreate: '{{size}}を送信してリンクを作成',
    waiting: 'この画面のままお待ちください。送信が終わるとリンクを作成します。',
    notBackedUp_other:
      '先に{{count}}件をバックアップします。Wi-Fiがなければモバイル通信を使います。',
    removed_other: '{{count}}件のクリップはバックアップから削除されたため、ZIPにのみ含まれます。',
    created: 'リンクを作成しました',
    createdBody:
      'リンクを知っている人は{{expiry}}までクリップを見られます。いつでも無効にできます。',
  },
  file: {
    section: 'ファイルで送る',
    bundle: '証拠ZIP',
    bundleBody: '元の動画・封印・ルート・検証手順',
    download: '先にバックアップから{{size}}をダウンロードします',
    video: '動画のみ',
    videoBody: '封印なしのクリップ{{number}}のみ。動画しか受け付けない窓口向け',
  },
  phase: {
    verifying: '封印を確認中…',
    downloading: 'バックアップからダウンロード中…',
    packing: 'ファイルを準備中…',
  },
  failed: '書き出せませんでした',
  originalsSafe: 'クリップはそのまま残っています。',
};
