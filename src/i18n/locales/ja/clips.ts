import type { Translation } from '../../types';
import type { clips as source } from '../en/clips';

export const clips: Translation<typeof source> = {
  title: 'クリップ',
  storageUsed: '{{used}} / {{cap}} 使用中',
  filter: {
    label: '表示',
    all: 'すべて',
    protected: '保護済み',
    notUploaded: '未送信',
  },
  empty: {
    all: {
      title: '録画はまだありません\n走行を始めましょう',
      body: '30秒ごとに封印した走行が並びます。',
      action: '録画画面へ',
    },
    protected: {
      title: '保護したクリップはありません',
      body: '衝撃を検知したり「保護」をタップしたりしたクリップは上書きされません。',
    },
    notUploaded: {
      title: '未送信のクリップはありません',
      body: 'すべてバックアップ済みです。',
    },
    recording: {
      title: '最初のクリップを録画中',
      body: '30秒以内にここに表示されます。',
    },
    showAll: 'すべてのクリップを表示',
  },
  chain: {
    sealed: '封印済み',
    intact: '改変なし',
    modified: '改変あり',
    missing: '欠落',
    pruned: '上書き済み',
    deleted: '削除済み',
    inBackup: 'バックアップあり',
    notBackedUp: '未バックアップ',
  },
  protected: '保護済み',
  impact: {
    at: '衝撃 {{force}}',
    before: '衝撃の前',
    after: '衝撃の後',
    count_other: '衝撃{{count}}回',
  },
  upload: {
    none: '未バックアップ',
    queued: '送信待ち',
    uploading: '送信中',
    uploaded: 'バックアップ済み',
    failed: '送信に失敗',
  },
  trip: {
    recording: '録画中',
    menu: '{{time}}の走行の操作',
    protect: '走行全体を保護',
    release: '走行全体の保護を解除',
    verify: '走行を検証',
    export: '走行を書き出す',
    delete: '走行を削除',
    protectedCount_other: '{{count}}件を保護中',
  },
  clip: {
    title: 'クリップ{{number}} · {{time}}',
    menu: '{{time}}のクリップの操作',
    protect: '保護',
    protectAround: '前後2分も保護',
    release: '保護を解除',
    restore: 'バックアップから復元',
    verify: '検証',
    export: '書き出す',
    delete: '削除',
  },
  uploadNow: {
    action: '今すぐ送信',
    title: '{{size}}を送信しますか？',
    body_other:
      '{{count}}件のクリップを優先して送信します。Wi-Fiがない場合はモバイル通信を使います。',
    offline: 'オフラインです。接続され次第、送信します。',
  },
  delete: {
    title_other: '{{count}}件を削除しますか？',
    body: '映像とGPS位置が削除されます。封印は残るため、検証では削除したことが表示されます。',
    protectedClip: '保護されたクリップです。証拠になる可能性があります。',
    protectedCount_other: 'うち{{count}}件は保護されています。証拠になる可能性があります。',
    onlyCopy: 'バックアップがないため、元に戻せません。',
    someOnlyCopy_other: '{{count}}件はバックアップがないため復元できません。',
    shared_other:
      '共有中のリンク{{count}}件にこの映像が含まれています。バックアップを削除すると、相手は映像を見られなくなり、削除したことが表示されます。',
    sharesUnknown:
      '現在、共有リンクを確認できません。バックアップを削除すると、この映像を含むリンクからも映像が消えます。',
    phone: 'この端末から削除',
    phoneAndBackup: 'バックアップごと削除',
    backup: 'バックアップから削除',
    offline: 'オフラインです。バックアップは再接続したときに削除されます。',
    progressTitle: '削除中…',
    progress: '{{completed}} / {{total}}',
  },
  protectedNotBackedUp_other: '保護中の{{count}}件が未バックアップ',
  restore: {
    title_other: 'バックアップから{{count}}件を復元',
    body: 'ダウンロードした映像を封印と照合し、上書きされないよう保護します。',
    action: '{{size}}をダウンロード',
  },
  importing: 'バックアップを確認中…',
  importFailed:
    '現在バックアップに接続できません。接続できるようになると、保存済みの走行がここに表示されます。',
};
