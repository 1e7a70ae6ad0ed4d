export const page = {
  none: '없음',
  header: {
    pageTitle: 'Roadseal: 블랙박스 영상 검증',
    reportTitle: '영상 검증 보고서',
    privacy: '이 브라우저에서 검증하며 업로드하지 않습니다.',
    language: '언어',
    toggleTheme: '밝은 테마와 어두운 테마 전환',
  },
  start: {
    headline: '이 영상, 변조되지 않았을까요?',
    headlineAccent: '몇 초면 확인됩니다.',
    lead: 'Roadseal 블랙박스의 클립을 검증합니다. 앱도 계정도 필요 없습니다.',
    dropTitle: '운전자가 보낸 ZIP을 여기에 놓으세요',
    dropHint: '폴더나 manifest.json과 영상 파일을 함께 놓아도 됩니다.',
    choose: '파일 선택',
    checks: {
      files: {
        title: '모든 바이트',
        body: '각 영상과 GPS 기록을 주행 중에 만든 봉인과 대조합니다.',
      },
      chain: { title: '순서', body: '클립이 서로 연결되어 있어 빼거나 넣거나 옮기면 드러납니다.' },
      receipts: {
        title: '시각',
        body: '서버가 봉인을 받은 시각에 서명하므로 언제부터 존재했는지 알 수 있습니다.',
      },
    },
    limits:
      '이 검증은 봉인 이후의 변경을 드러냅니다. 촬영된 장면이나 GPS가 진짜였는지는 증명하지 못합니다.',
  },
  progress: {
    title: '영상을 검증하는 중',
    body: '각 클립을 봉인과 대조하고 있습니다.',
    opening: '여는 중…',
    count: '클립 {{total}}개 중 {{completed}}개 검증',
    cancel: '취소',
  },
  unreadable: {
    title: '읽을 수 없습니다',
    note: '검증이 이루어지지 않았으므로 영상 자체에 문제가 있다는 뜻은 아닙니다.',
    causes: {
      invalid_json:
        '매니페스트가 잘렸거나 손상되었습니다. 운전자에게 ZIP이나 링크를 다시 요청하세요.',
      invalid_field:
        '매니페스트의 항목이 없거나 형식이 잘못되었습니다. 운전자에게 ZIP이나 링크를 다시 요청하세요.',
      unsupported_format: '이 페이지가 지원하지 않는 형식 또는 버전의 매니페스트입니다.',
      no_segments: '매니페스트에 클립이 없습니다. 운전자에게 다시 내보내 달라고 요청하세요.',
      multiple_trips: '매니페스트에 여러 주행이 섞여 있습니다. 주행별로 내보내 달라고 요청하세요.',
      too_many_segments: '매니페스트의 클립이 5,000개를 넘습니다. 더 짧은 구간을 요청하세요.',
      manifest_too_large: '매니페스트가 64 MiB를 넘습니다. 더 짧은 구간을 요청하세요.',
      video_too_large: '256 MiB를 넘는 영상이 있습니다. Roadseal 클립은 이렇게 크지 않습니다.',
      too_many_files: '파일이 20,000개를 넘습니다. 내보낸 파일만 선택하세요.',
      manifest_not_found:
        'manifest.json이 없으면 영상을 검증할 수 없습니다. ZIP 하나를 통째로 선택하거나 매니페스트와 영상을 함께 선택하세요.',
      multiple_manifests: '내보낸 자료가 여러 건 들어 있습니다. 한 건씩 검증하세요.',
      invalid_archive: 'ZIP이 불완전하거나 손상되었습니다. 다시 다운로드하거나 링크를 요청하세요.',
      archive_too_large: '압축을 푼 크기가 정상적인 자료보다 훨씬 큽니다.',
      unreadable_file: '파일을 열 수 없습니다. ZIP에 암호가 있다면 먼저 압축을 푸세요.',
      invalid_keys: '서버의 키를 읽을 수 없습니다. 잠시 후 다시 시도하세요.',
    },
  },
  access: {
    share_not_found: {
      title: '존재하지 않는 링크입니다',
      body: '주소 전체를 복사했는지 확인하거나 운전자에게 새 링크를 요청하세요.',
    },
    share_revoked: {
      title: '해제된 링크입니다',
      body: '운전자가 공유를 중단했습니다. 새 링크를 요청하세요. 이미 받은 ZIP은 계속 검증할 수 있습니다.',
    },
    share_expired: {
      title: '만료된 링크입니다',
      body: '운전자에게 새 링크를 요청하세요. 이미 받은 ZIP은 계속 검증할 수 있습니다.',
    },
    server_unavailable: {
      title: '영상을 다운로드하지 못했습니다',
      body: '서버가 응답하지 않습니다. 연결을 확인하고 다시 시도하세요.',
    },
    insecure_context: {
      title: '보안 연결이 필요합니다',
      body: '브라우저는 https://로 시작하는 주소에서만 파일을 검증할 수 있습니다.',
    },
  },
};
