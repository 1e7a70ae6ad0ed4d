export const page = {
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
      title: 'このリンクは無効になりました',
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
};
