import type { Translation } from '../../types';
import type { errors as source } from '../en/errors';

export const errors: Translation<typeof source> = {
  network_unavailable: 'ネットワークに接続できません。接続を確認して、もう一度お試しください。',
  server_unavailable: '現在Roadsealのサーバーに接続できません。しばらくしてからお試しください。',
  session_expired: 'ログインの有効期限が切れました。設定から再度ログインしてください。',
  rate_limited: '試行回数が多すぎます。数分待ってからお試しください。',
  invalid_credentials: 'メールアドレスまたはパスワードが違います。',
  invalid_email: 'name@example.com の形式にしてください。',
  invalid_reset_code: 'コードが違うか、有効期限が切れています。',
  email_already_registered:
    'このメールアドレスは登録済みです。登録時の方法でログインしてください。',
  google_cancelled: 'Googleでのログインをキャンセルしました。',
  google_sign_in_unavailable: '現在Googleでのログインは利用できません。',
  quota_exceeded: 'バックアップがいっぱいです。設定で空き容量を増やしてください。',
  not_in_backup: 'このクリップはバックアップにありません。',
  removed_from_backup: 'このクリップはバックアップから削除されたため、再度バックアップできません。',
  backup_damaged: 'バックアップが封印と一致しないため、使用しませんでした。',
  storage_full: '端末の空き容量が足りません。空きを増やしてからお試しください。',
  not_backed_up: 'まだバックアップされていないクリップがあります。',
  no_video: '映像が残っているクリップがありません。',
  range_too_long: 'クリップが多すぎます。より短い範囲を選んでください。',
  chain_fork: 'サーバーの封印記録と異なるため、これらのクリップは共有できません。',
  invalid_value: '設定できる範囲外の値です。',
  locked_while_recording: '変更するには録画を停止してください。',
  save_failed: '設定を保存できませんでした。空きを増やしてからお試しください。',
  unexpected: '問題が発生しました。もう一度お試しください。',
};
