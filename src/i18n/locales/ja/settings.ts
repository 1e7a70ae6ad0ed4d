import type { Translation } from '../../types';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  title: '設定',
  usage: '{{used}} / {{total}}',
  recording: {
    section: '録画',
    camera: 'カメラ',
    rear: '背面',
    front: '前面',
    audio: '音声を録音',
    locked: '録画中は変更不可',
    microphoneMessage: '端末の設定でマイクを許可してから、音声の録音をオンにしてください。',
    autoStart: '起動時に録画',
    autoStartDescription: 'Roadsealを開くとすぐに開始します',
    loop: 'ループ容量',
    loopDescription: '約{{duration}}録画後、古い順に上書き',
    lowerLoopTitle: 'ループ容量を{{size}}に減らしますか？',
    lowerLoopMessage:
      '現在クリップは{{used}}を使用しています。保護していない古いクリップは、未バックアップでも端末から削除されます。',
    lowerLoopConfirm: '減らしてクリップを削除',
    impact: '衝撃感度',
    impactDescription: '値が小さいほど保護されやすくなります',
    permissions: '端末の権限',
    permissionsDescription: 'カメラ、位置情報、通知',
  },
  backup: {
    section: 'バックアップ',
    wifiOnly: 'Wi-Fiでのみ送信',
    protectedOnCellular: '保護クリップはモバイル通信も使用',
    protectedOnCellularDescription: '衝撃1回あたり約70 MB',
    sealNote:
      'クリップの封印（1 KB未満）と衝撃の時刻・強さ（映像と位置は含みません）は、サーバーが時刻を確認できるよう、どの回線でもすぐに送信されます。',
  },
  storage: {
    section: 'ストレージ',
    phone: 'この端末',
    phoneDescription: 'うち保護 {{size}}',
    backup: 'バックアップ',
    backupUnknown: 'オンライン時に表示されます',
    nearlyFull: '空きがわずかです',
  },
  cleanup: {
    title: 'バックアップ容量',
    onceSection: '今すぐ空きを増やす',
    olderThan: '次の期間より古い未保護のクリップを削除',
    days_other: '{{count}}日',
    remove: 'バックアップから削除',
    removeTitle: '{{age}}より古いクリップを削除しますか？',
    warning:
      '対象の未保護クリップはバックアップから完全に削除されます。端末に残っていないものは復元できません。',
    removed_other: '{{count}}件を削除し、{{size}}を空けました。',
    nothingRemoved: '対象のクリップはありませんでした。',
    ruleSection: '今後の設定',
    rule: '自動で削除',
    ruleOff: 'しない',
    ruleAfter: '{{age}}後',
    ruleTitle: '{{age}}を過ぎたクリップを常に削除しますか？',
    note: '保護したクリップと共有中のクリップは常に残ります。端末のクリップは削除されません。',
  },
  evidence: {
    section: '証拠',
    verifyAll: 'すべての録画を検証',
    shares: '共有リンク',
  },
  display: {
    section: '表示',
    units: '単位',
    theme: 'テーマ',
    themeNote: '録画画面は常にダーク表示です。',
    themes: {
      system: 'システム',
      dark: 'ダーク',
      light: 'ライト',
    },
  },
  account: {
    section: 'アカウント',
    providers: {
      email: 'メールアドレスでログイン中',
      google: 'Googleでログイン中',
    },
    signOut: 'ログアウト',
    signOutTitle: 'ログアウトしますか？',
    signOutMessage: 'クリップはこの端末に残り、再ログインすると見られます。',
    signOutRecording: '現在の録画は停止します。',
    signOutPending_other:
      '{{count}}件のクリップが未バックアップです。再ログインするまでバックアップされません。',
  },
  information: '情報',
};
