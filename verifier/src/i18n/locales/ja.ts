import type { TranslationWithoutSingular } from '../types';

export const ja: TranslationWithoutSingular = {
  none: 'なし',
  header: {
    pageTitle: 'Roadseal：ドライブレコーダー映像の検証',
    reportTitle: '映像検証レポート',
    privacy: 'ブラウザ内で検証し、アップロードしません。',
    language: '言語',
    toggleTheme: 'ライトとダークを切り替える',
  },
  start: {
    headline: '映像に改ざんはないか。',
    headlineAccent: '数秒でわかります。',
    lead: 'ドライブレコーダー Roadseal のクリップを検証します。アプリもアカウントも不要です。',
    dropTitle: '届いた ZIP をここにドロップ',
    dropHint: 'フォルダ、または manifest.json と動画の組み合わせでも検証できます。',
    choose: 'ファイルを選択',
    checks: {
      files: {
        title: 'すべてのバイト',
        body: '各動画と GPS 記録を、走行中に作られた封印と照合します。',
      },
      chain: {
        title: '順序',
        body: 'クリップは連鎖しているため、抜き取り・追加・入れ替えがわかります。',
      },
      receipts: {
        title: '時刻',
        body: 'サーバーが封印の受信時に署名するため、いつから存在するかがわかります。',
      },
    },
    limits:
      'この検証でわかるのは封印後の変更です。映っている場面や GPS が本物だったことは証明できません。',
  },
  progress: {
    title: '映像を検証しています',
    body: '各クリップを封印と照合しています。',
    opening: '開いています…',
    count: '{{total}} 件中 {{completed}} 件を検証済み',
    cancel: 'キャンセル',
  },
  unreadable: {
    title: '読み込めませんでした',
    note: '検証は行われていないため、映像自体に問題があるという意味ではありません。',
    causes: {
      invalid_json:
        'マニフェストが途中で切れているか破損しています。ドライバーに ZIP の再送かリンクを依頼してください。',
      invalid_field:
        'マニフェストの項目が欠けているか、形式が正しくありません。ドライバーに ZIP の再送かリンクを依頼してください。',
      unsupported_format: 'このページが対応していない形式またはバージョンのマニフェストです。',
      no_segments:
        'マニフェストにクリップがありません。ドライバーに再度の書き出しを依頼してください。',
      multiple_trips:
        'マニフェストに複数の走行が混在しています。走行ごとの書き出しを依頼してください。',
      too_many_segments: 'クリップが 5,000 件を超えています。より短い範囲を依頼してください。',
      manifest_too_large: 'マニフェストが 64 MiB を超えています。より短い範囲を依頼してください。',
      video_too_large:
        '256 MiB を超える動画があります。Roadseal のクリップがこの大きさになることはありません。',
      too_many_files:
        'ファイルが 20,000 件を超えています。書き出されたファイルだけを選んでください。',
      manifest_not_found:
        'manifest.json がないと動画を検証できません。ZIP を 1 つそのまま選ぶか、マニフェストと動画を一緒に選んでください。',
      multiple_manifests: '複数の書き出しが含まれています。1 件ずつ検証してください。',
      invalid_archive:
        'ZIP が不完全か破損しています。ダウンロードし直すか、リンクを依頼してください。',
      archive_too_large: '展開後のサイズが通常の書き出しを大きく超えています。',
      unreadable_file: 'ファイルを開けませんでした。パスワード付きの ZIP は先に展開してください。',
      invalid_keys: 'サーバーの鍵を読み込めませんでした。しばらくしてからお試しください。',
    },
  },
  access: {
    share_not_found: {
      title: 'このリンクは存在しません',
      body: 'アドレス全体をコピーしたか確認するか、ドライバーに新しいリンクを依頼してください。',
    },
    share_revoked: {
      title: 'このリンクは取り消されました',
      body: 'ドライバーが共有を停止しました。新しいリンクを依頼してください。お手元の ZIP は引き続き検証できます。',
    },
    share_expired: {
      title: 'このリンクは期限切れです',
      body: 'ドライバーに新しいリンクを依頼してください。お手元の ZIP は引き続き検証できます。',
    },
    server_unavailable: {
      title: '映像をダウンロードできませんでした',
      body: 'サーバーから応答がありません。接続を確認して、もう一度お試しください。',
    },
    insecure_context: {
      title: '安全な接続が必要です',
      body: 'ブラウザは https:// で始まるアドレスでのみファイルを検証できます。',
    },
  },
  verdict: {
    label: '検証結果',
    pass: '改変はなく、録画から {{delay}}以内に確認されています',
    incomplete: '改変は見つかりませんが、一部の映像が含まれていません',
    unconfirmed: '封印とは一致しますが、未確認のクリップがあります',
    clockAhead: '改変はありませんが、端末の時計が進んでいました',
    late: '改変はありませんが、確認が遅れています',
    notes: 'クリップに改変はありませんが、裏付けのない点があります',
    modified_other: '改変あり：{{count}} 件のクリップが封印時と異なります',
    missing_other: '欠落：{{count}} 件のクリップの動画がありません',
    covers_other: '連続する {{count}} 件のクリップ（{{range}}）。',
    claims_other: 'マニフェストに記載のクリップは {{count}} 件です（{{range}}）。',
    localTime: '端末が申告した現地時刻：{{range}}。',
    unchangedSince:
      'サーバーの確認（{{time}} 完了）以降、動画・時刻・位置はいずれも変わっていません。',
    lastConfirmed: 'サーバーの最終確認は {{time}} です。',
  },
  findings: {
    link_hash_mismatch: '記録された時刻、長さ、またはハッシュが封印後に変更されています。',
    prev_link_mismatch:
      '前のクリップとのつながりが切れています。クリップの抜き取り、追加、または入れ替えがありました。',
    sequence_mismatch: 'チェーン内の連番が前のクリップから続いていません。',
    index_mismatch: 'クリップ番号が前のクリップから続いていません。',
    gps_mismatch: '位置または速度が封印された値と異なります。',
    receipt_invalid: 'サーバーの署名が一致しません。サーバーが確認した記録とは別のものです。',
    file_mismatch:
      '動画が封印されたものと異なります。メッセージアプリは動画を再エンコードすることが多いため、ドライバーに元の ZIP かリンクを依頼してください。',
    file_absent:
      'マニフェストに記載された動画がファイルの中にありません。ZIP 全体かリンクを依頼してください。',
    interrupted: '録画が中断され、動画は保存されませんでした。端末はその事実を封印しています。',
    pruned: '含まれていません。端末の申告では、空き容量を確保するためループ録画で消去されました。',
    deleted: '含まれていません。端末の申告では、ドライバーが削除しました。',
    none: 'サーバーの確認がないため、封印がいつ作られたかはわかりません。',
    unverified: 'このサーバーが知らない鍵で確認されているため、時刻の裏付けはありません。',
    keys_unavailable:
      'サーバーの鍵を取得できず、確認の署名を検証できませんでした。ページを再読み込みしてお試しください。（{{detail}}）',
    clock_mismatch:
      '記載の録画終了時刻より前に確認されています。端末の時計が最大 {{delay}}進んでいたため、サーバーの時刻（{{time}}）を基準にしてください。',
    delayed:
      '録画から最大 {{delay}}後に確認されました。オフラインで走行した後にはよくあることです。変更がないと裏付けられるのは {{time}} 以降に限られます。',
    gps_withheld: '映像とともに封印された GPS データが省かれているため、ルートと速度は不完全です。',
    time_inconsistent: '時刻が 1 回の連続した走行と整合しません。クリップ一覧で比べてください。',
    uncovered_file: '封印の対象外のため、証拠として表示しないファイル：{{files}}',
  },
  checks: {
    files: {
      success: 'ファイルは封印と一致',
      warning: '含まれていない動画あり',
      error: '封印と一致しないクリップあり',
      detail: '{{total}} 件中 {{completed}} 件が改変なし',
    },
    chain: {
      success: 'チェーンは正常',
      successDetail: '各クリップが前のクリップにつながっています',
      error: 'チェーンが切れています',
      errorDetail: '記録の変更、削除、または入れ替えがあります',
      gaps_other: '録画の空白が {{count}} か所あります',
    },
    receipts: {
      success: 'サーバーが確認済み',
      warning: '確認の遅れや未確認あり',
      error: '無効な確認があります',
      detail: '{{total}} 件中 {{completed}} 件が録画から {{delay}}以内',
      noneTimely: '録画時刻の裏付けはありません',
    },
  },
  status: {
    intact: '改変なし',
    modified: '改変あり',
    missing: '欠落',
    pruned: '上書き済み',
    deleted: '削除済み',
  },
  receiptStatus: {
    valid: '有効',
    delayed: '有効（録画から 10 分超）',
    clock_mismatch: '有効（端末の時計が進んでいました）',
    unverified: '未検証（信頼できる鍵がありません）',
    none: 'なし',
    invalid: '署名が無効',
  },
  actions: {
    print: 'レポートを印刷',
    checkOther: '別のファイルを検証',
    downloadAll: 'すべてダウンロード（ZIP）',
    downloadClip: 'クリップ {{number}} をダウンロード',
    preparing: '準備中…',
    downloadFailed: 'ダウンロードできませんでした。もう一度お試しください。（{{detail}}）',
    retry: '再試行',
    checkedAt: '{{time}} に {{host}} で検証しました。',
    linkExpires: 'このリンクの期限は {{time}} です。保管するには原本をダウンロードしてください。',
  },
  player: {
    play: '再生',
    pause: '一時停止',
    previous: '前のクリップ',
    next: '次のクリップ',
    rate: '再生速度：{{rate}}×',
    units: '速度の単位：{{unit}}',
    fullScreen: '全画面表示',
    loading: 'クリップを読み込んでいます…',
    overlay: '時刻・位置・速度',
    noGps: 'GPS なし',
    unplayable: {
      title: 'このブラウザでは再生できません',
      body: '検証は完了しており、改変はありません。ダウンロードして動画プレーヤーでご覧ください。',
    },
    loadFailed: {
      title: 'クリップを読み込めませんでした',
      body: '検証時には改変はありませんでした。ページを再読み込みしてください。（{{detail}}）',
    },
    modified: {
      title: 'このクリップは再生しません',
      body: '封印と一致しないため、証拠としては表示しません。',
    },
    absent: {
      title: 'このクリップに動画はありません',
      body: '記録のみが含まれています。理由は上の検証結果をご覧ください。',
    },
  },
  timeline: {
    position: '再生位置',
    topSpeed: 'GPS 速度（最高 {{speed}}）',
    noSpeed: 'GPS 速度なし',
    impact_other: '申告された衝撃 {{count}} 件（最大 {{peak}} g）',
  },
  route: {
    title: 'ルート',
    description: '封印された GPS 位置から描いた {{distance}} のルート',
    empty: '表示できる検証済みの GPS 位置がありません。',
    hint: 'ルートを選ぶとその地点へ移動',
    dashed: 'GPS 精度低・なし',
    impact: '申告された衝撃',
    north: '北',
  },
  clips: {
    title: 'クリップ',
    number: 'クリップ {{number}}',
    numbers_other: 'クリップ {{numbers}}',
    gap: '録画の空白：{{duration}}',
  },
  sealed: {
    title: '映像とともに封印された情報',
    claimedTitle: 'マニフェストの記載内容',
    recorded: '録画日時',
    lastConfirmation: '最終確認',
    firstPosition: '最初の位置',
    atImpact: '申告された衝撃の時点',
    lastPosition: '最後の位置',
    gaps: '録画の空白',
    gap: 'クリップ {{number}} の前に {{duration}}',
  },
  reported: {
    title: '端末の申告（封印されていません）',
    impacts: '衝撃',
    impact: '{{time}} に {{peak}} g',
    localTime: '現地時刻',
    camera: 'カメラ',
    cameras: { rear: '端末のメインカメラ', front: '端末のインカメラ' },
    audio: '音声',
    audioOn: '音声あり',
    audioOff: '音声なし',
    exported: '書き出し日時',
    size: '{{size}} バイト',
    states: {
      sealed: '保存中',
      pruned: 'ループ録画で消去',
      deleted: 'ドライバーが削除',
      missing: '消失',
    },
    protectReasons: { impact: '衝撃により保護', manual: 'ドライバーが保護' },
  },
  method: {
    title: '検証の方法',
    files:
      'このブラウザで各動画と GPS 記録の SHA-256 ハッシュを計算し、クリップの終了時に端末が作った封印と照合しました。',
    chain:
      '各封印には直前の封印が含まれます。すべて再計算したため、クリップの変更、抜き取り、入れ替えがあればわかります。',
    receipts:
      'サーバーは各封印とその受信時刻に署名しています（Ed25519）。署名の検証にはこのサーバーの鍵だけを使い、ファイル内の鍵は使いません。',
  },
  limits: {
    title: 'この検証で裏付けられないこと',
    scene: 'カメラが記載の時刻に実際の場面を撮影したこと。',
    gps: '端末の GPS が正しい位置と速度を示していたこと。',
    completeness:
      'これが走行のすべてのクリップであること。前後に別のクリップがある場合があります。',
    operator: 'サーバーの運営者が誠実であること。この検証はサーバーの鍵と時計を信頼しています。',
  },
  records: {
    title: 'ハッシュと受領証',
    show: '表示',
    hide: '隠す',
    format: '形式',
    chainId: 'チェーン ID',
    tripId: '走行 ID',
    file: 'ファイル',
    id: 'ID / 連番',
    time: '開始 / 長さ',
    sha256: '動画の SHA-256',
    gpsDigest: 'GPS ハッシュ',
    prevLinkHash: '前のリンクハッシュ',
    linkHash: 'リンクハッシュ',
    receipt: 'サーバーの受領証',
    receivedAt: '受信時刻 / 鍵 ID',
    signature: '署名',
    reported: '申告（封印なし）',
  },
};
