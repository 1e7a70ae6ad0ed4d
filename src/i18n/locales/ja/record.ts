import type { Translation } from '../../types';
import type { record as source } from '../en/record';

export const record: Translation<typeof source> = {
  status: {
    idle: '待機中',
    starting: '開始中…',
    recording: 'REC {{elapsed}}',
    interrupted: '一時停止中',
    stopping: '封印中…',
    failed: '停止中',
  },
  gps: {
    good: 'GPS ±{{accuracy}}',
    weak: 'GPS微弱',
    searching: 'GPS検索中…',
    none: 'GPSなし',
    allow: 'GPSなし · 許可',
  },
  freeStorage: '空き {{size}}',
  loopKeeps: '{{duration}}を保持',
  sealedCount_other: '{{count}}件を封印',
  speedUnknown: '速度不明',
  start: '録画を開始',
  stop: '録画を停止',
  protect: '保護',
  protectHint: '現在とその前後のクリップを保護します',
  protection: {
    impactCount_other: '衝撃{{count}}回',
    clipCount_other: '{{count}}件を保護',
    uploadNow: '今すぐ送信 · 約{{size}}',
  },
  camera: {
    rear: '背面',
    front: '前面',
    rearLabel: '背面カメラ。前面カメラに切り替え',
    frontLabel: '前面カメラ。背面カメラに切り替え',
  },
  audio: {
    on: '音声オン',
    off: '音声オフ',
    onLabel: '音声オン。音声をオフにする',
    offLabel: '音声オフ。音声をオンにする',
  },
  announcements: 'お知らせ',
  announcementsUnread_other: 'お知らせ、未読{{count}}件',
  dim: {
    start: '画面を暗くする',
    end: 'タップで明るくなります',
    title: '暗い画面',
  },
  setup: {
    title: '録画の準備をしましょう',
    body: '1分ほどで終わります。',
    action: '録画を設定',
  },
  cameraDenied: {
    title: 'カメラの許可がオフです',
    body: '走行を録画するにはカメラが必要です。保存済みのクリップはそのまま残っています。',
  },
  microphoneDenied: {
    title: 'マイクの許可がオフです',
  },
  stayOnScreen: {
    title: '録画中は画面をそのままに',
    body: 'iPhoneでは、画面に表示中のアプリしか撮影できません。アプリを切り替えたりロックしたりすると、クリップを封印してお知らせし、戻ると録画を再開します。',
    confirm: '了解して開始',
  },
  notice: {
    more_other: 'ほか{{count}}件を表示',
    impact: {
      title: '衝撃を検知 · {{force}}',
      body: '衝撃時とその前後のクリップを保護しました。',
    },
    protected: {
      title: '保護しました',
      body: '現在と前後のクリップは上書きされません。',
    },
    saved: '走行を保存しました',
    microphonePaused: {
      title: 'マイクが一時停止中',
      body: '通話またはほかのアプリが使用中です。映像の録画は続いています。',
    },
    cameraInterrupted: {
      title: 'カメラが中断されました',
      body: '直前のクリップは封印済みです。カメラが使えるようになり次第、録画を再開します。',
    },
    stalled: {
      title: '映像が保存されていません',
      body: 'カメラが応答していません。安全な場所で停止し、もう一度開始してください。',
    },
    hot: {
      title: '端末が高温です',
      body: '画質を下げて録画を続けます。直射日光を避けてください。',
    },
    storageLow: {
      title: '空き容量がわずかです',
      body: '保護されていないクリップを古い順に上書きします。',
    },
    loopCrowded: {
      title: '保護クリップが容量を圧迫',
      body: '残せる映像は{{duration}}だけです。',
      action: '{{size}}に増やす',
    },
    clockAhead: {
      title: '端末の時計が進んでいます',
      body: 'クリップの時刻を証明できるよう、日付と時刻を自動設定にしてください。',
    },
    storageFull: {
      title: '容量がいっぱいです – 空きを増やすか保護を解除してください',
      body: '録画は停止しています。ここまでの映像は封印済みです。',
    },
    overheated: {
      title: '高温のため録画を停止',
      body: 'ここまでの映像は封印済みです。端末を冷ましてから再開してください。',
    },
    failed: {
      title: '録画が予期せず停止しました',
      body: 'それまでのクリップは封印済みです。安全な場所で再開してください。',
    },
    startFailed: {
      title: '録画を開始できませんでした',
      body: 'カメラを使っているほかのアプリを閉じて、もう一度お試しください。',
    },
    recovered: {
      title: '前回の録画は途中で終了',
      sealed: '録画中にRoadsealが終了しました。最後のクリップは復元して封印しました。',
      missing:
        '録画中にRoadsealが終了しました。最後のクリップは読み取れず、「欠落」と記録しました。',
      closed: '録画中にRoadsealが終了しました。それまでのクリップはすべて封印済みです。',
    },
    viewClips: 'クリップを見る',
    less: '折りたたむ',
  },
  summary: {
    keep: '残す',
    keepDetail: '衝撃時のクリップの保護を続けます',
    keepAround: '前後2分も残す',
    keepAroundDetail: '警察がよく求める範囲まで保護します',
    release: '解除',
    releaseDetail: 'ただの段差なら、保護を解除して上書きできるようにします',
    decision: '残す範囲',
    title_other: 'この走行で{{count}}回の衝撃',
    watch: '再生',
    protected: '保護',
    unprotected: '保護なし',
    protectAll: 'すべて保護',
    unprotectAll: 'すべて保護を解除',
  },
};
