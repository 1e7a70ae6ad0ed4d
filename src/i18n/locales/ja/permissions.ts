import type { Translation } from '../../types';
import type { permissions as source } from '../en/permissions';

export const permissions: Translation<typeof source> = {
  step: 'ステップ {{current}}/{{total}}',
  skip: 'あとで',
  openSettings: '設定を開く',
  backupFound: {
    title: 'バックアップが見つかりました',
    body: '録画の設定はあとでもできます。',
    action: 'クリップを見る',
  },
  camera: {
    title: 'カメラで道路を記録する',
    body: '走行を30秒ごとのクリップに録画し、編集すればわかるように1つずつ封印します。録画を開始するまで何も保存されません。',
    note: '端末を横向きに取り付けると、道路をより広く撮影できます。',
    allow: 'カメラを許可',
    denied: 'カメラなしでは録画できません。端末の設定で許可してください。',
  },
  microphone: {
    title: '音声も記録する',
    body: 'クラクションやブレーキ音、事故後の会話は、映像と同じくらい重要になることがあります。',
    note: '同乗者に伝えてください。地域によっては法律で同意が必要です。',
    allow: 'マイクを許可',
    denied: '端末の設定でマイクを許可するまで、クリップに音声は入りません。',
  },
  location: {
    title: '場所と速度も記録する',
    body: '位置と速度はクリップと一緒に封印され、再生時に地図に表示されます。',
    note: '「使用中のみ許可」と正確な位置情報を選んでください。',
    allow: '位置情報を許可',
    denied:
      '録画はできます。端末の設定で位置情報を許可するまで、クリップには「GPSなし」と表示されます。',
    deniedOnce:
      '位置と速度なしで録画できます。あとで許可するには、録画画面の「GPSなし」をタップしてください。',
  },
  backgroundLocation: {
    title: '位置情報を常に許可する',
    body: '「常に許可」を選ぶと、Roadsealが画面にないときも位置を取得できます。取得するのは録画中だけです。',
    note: 'この設定は任意です。許可しなくても録画できます。',
    allow: 'バックグラウンドで許可',
    denied: '許可しなくても録画できます。端末の設定で変更できます。',
  },
  notifications: {
    title: '録画の停止をすぐに知る',
    body: '録画が予期せず止まったときは、音と一緒に理由をお知らせします。',
    note: '通知は録画に関するものだけです。',
    backgroundNote: 'ほかのアプリの使用中も、通知から「停止」と「保護」を操作できます。',
    allow: '通知を許可',
    denied: '録画が止まってもお知らせできません。端末の設定で通知を許可できます。',
  },
  battery: {
    title: 'ほかのアプリの使用中も録画を続ける',
    body: '一部の端末は、節電のため走行中でもアプリを終了します。Roadsealを電池の最適化の対象から外してください。',
    note: '設定で「バッテリー」を開き、「制限なし」を選んでください。',
  },
  dailyDriving: {
    title: '1日の運転時間は？',
    body: 'Roadsealはループ録画です。容量がいっぱいになると古いクリップから上書きされ、衝撃時のクリップは残ります。',
    option: '{{duration}}まで',
    size: '最大{{size}}を使用',
    exceedsFreeSpace: '{{size}}が必要（空きは{{free}}）',
  },
  mobileData: {
    title: '保護クリップはモバイル通信でも送りますか？',
    body: '衝撃の検知時や「保護」のタップ時のクリップは保護され、上書きされません。ほかのクリップはWi-Fiでのみ送信します。',
    allow: 'はい、すぐに送信',
    allowDetail: '衝撃1回あたり約70 MB',
    wait: 'いいえ、Wi-Fiを待つ',
    waitDetail: '事故で端末が壊れるとクリップも失われます',
  },
  changeLater: 'あとから設定で変更できます。',
  finish: '完了',
};
