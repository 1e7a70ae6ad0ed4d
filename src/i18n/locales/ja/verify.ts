import type { Translation } from '../../types';
import type { verify as source } from '../en/verify';

export const verify: Translation<typeof source> = {
  title: '検証',
  allRecordings: 'すべての録画',
  scope: {
    label: '検証する範囲',
    segment: 'このクリップ',
    trip: '走行全体',
  },
  again: 'もう一度検証',
  running: '封印を確認中…',
  progress: '{{completed}}/{{total}}',
  cancelled: {
    title: '検証をキャンセルしました',
    body: '結果を見るには再検証してください。',
  },
  failed: '検証を完了できませんでした',
  empty: {
    title: '検証するクリップがありません',
    body: '走行を録画すると、ここで封印を確認できます。',
  },
  summary: {
    intact_other: '{{count}}件のクリップは録画時のままです。',
    modified: 'クリップ{{number}}は録画後に変更されています。',
    missing: 'クリップ{{number}}の動画がありません。\n削除の記録もありません。',
    interrupted: 'クリップ{{number}}の途中で録画が中断されたため、動画がありません。',
    pruned_other: '{{count}}件のクリップはこの端末にありません。\n改変はありません。',
    deleted_other: '{{count}}件を削除済み。改変はありません。',
    inBackup_other:
      '{{count}}件のクリップがバックアップにあります。復元すると、ここで映像を検証できます。',
    notBackedUp_other:
      '{{count}}件のクリップが未バックアップです。録画した端末に残っている可能性があります。',
    headMissing: 'この端末の最新の封印が削除または作り直されています。',
  },
  firstProblem: '最初の問題：クリップ{{number}}、{{time}}',
  files: {
    match: 'ファイルは封印と一致',
    checked: '{{total}}件中{{checked}}件を確認、{{size}}',
    none: 'この端末に確認できる動画はありません',
    modified_other: '{{count}}件のクリップが封印と不一致',
    missing_other: '{{count}}件のファイルが欠落',
  },
  chain: {
    intact: 'チェーンに途切れなし',
    intactDetail: '封印の削除・追加・並べ替えなし',
    broken: 'チェーンが途切れています',
    brokenDetail: '封印が変更・削除・移動されています',
    forked: 'サーバーの封印と異なります',
    forkedDetail: 'これらのクリップは確認を受けられません。次の走行から新しいチェーンになります。',
  },
  receipt: {
    valid: {
      title: 'サーバーで確認済み',
      detail: '録画から{{delay}}以内',
    },
    delayed: {
      title: '遅れて確認済み',
      detail: '録画から最大{{delay}}後。圏外での走行ではよくあります',
    },
    none: {
      title: '確認待ち',
      detail: '{{total}}件中{{confirmed}}件が確認済み。残りは接続後に確認されます。',
    },
    unverified: {
      title: 'サーバーの確認は未検証です',
      detail: 'サーバーの鍵を取得するため、一度接続してください',
    },
    clock_mismatch: {
      title: '端末の時計が進んでいました',
      detail: '記録された時刻より前にサーバーが封印を受け取りました',
    },
    invalid: {
      title: 'サーバーの確認が無効です',
      detail: 'サーバーの署名がクリップと一致しません',
    },
  },
  gaps: {
    title_other: '録画の空白が{{count}}か所',
    detail: '録画されていない時間は合計{{duration}}',
    row: '{{duration}} 録画なし',
  },
  timeInconsistent: {
    title: '時刻に食い違いがあります',
    detail: '時刻や長さが前後と合わないクリップがあります',
  },
  reason: {
    file_mismatch: '動画が封印時のものと異なります。',
    gps_mismatch: 'GPS位置が封印時のものと異なります。',
    link_hash_mismatch: 'クリップの時刻・長さ・電子指紋のいずれかが変更されています。',
    prev_link_mismatch: '封印が前のクリップとつながっていません。',
    sequence_mismatch: 'これより前の封印が削除または移動されています。',
    index_mismatch: 'クリップの順序が合っていません。',
    receipt_invalid: 'サーバーの署名がこのクリップと一致しません。',
    file_absent: '削除の記録がないまま動画がなくなっています。',
    interrupted: 'このクリップの保存前に録画が中断されました。',
  },
  details: {
    sha256: '動画の電子指紋（SHA-256）',
    linkHash: '封印',
    receivedAt: 'サーバーの受信時刻',
    recoveredAt: 'アプリの再起動後に封印',
    open: 'クリップを開く',
  },
  export: '証拠を書き出す',
  restoreOriginal: 'バックアップから原本を復元',
};
