import type { Translation } from '../../types';
import type { notifications as source } from '../en/notifications';

export const notifications: Translation<typeof source> = {
  recording: {
    channelName: '録画',
    title: 'Roadsealで録画中',
    body: '走行映像を30秒ごとに封印しています。',
    stopLabel: '停止',
    protectLabel: '保護',
  },
  impact: {
    title_other: '衝撃を{{count}}回検知 · 録画を継続中',
    body_other: '{{time}}に最大{{force}}。クリップを保護しました。',
  },
  alertChannelName: '録画の警告',
  alerts: {
    watchdog: {
      title: '録画が止まった可能性があります',
      body: '1分以上クリップが封印されていません。安全な場所でRoadsealを開いてください。',
    },
    stalled: {
      title: '録画できていません',
      body: 'カメラの映像が届いていません。安全な場所で録画を停止し、もう一度開始してください。',
    },
    camera_unavailable: {
      title: '録画を一時停止中',
      body: 'カメラを使用できません。使えるようになり次第、録画を再開します。',
    },
    app_in_background: {
      title: '録画を一時停止中',
      body: 'この端末ではRoadsealの表示中のみ録画できます。アプリに戻ると再開します。',
    },
    storage_full: {
      title: '録画を停止しました',
      body: '容量がいっぱいです – 空きを増やすか保護を解除してください',
    },
    overheated: {
      title: '録画を停止しました',
      body: '端末が高温です。直射日光を避けて冷ましてください。',
    },
    error: {
      title: '録画を停止しました',
      body: '問題が発生しました。Roadsealを開いて、もう一度開始してください。',
    },
    start_failed: {
      title: '録画を開始できませんでした',
      body: 'カメラを起動できません。ほかのカメラアプリを閉じて、もう一度お試しください。',
    },
    camera_denied: {
      title: '録画を開始できませんでした',
      body: '端末の設定でRoadsealにカメラの使用を許可してください。',
    },
  },
};
