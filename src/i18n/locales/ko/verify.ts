import type { Translation } from '../../types';
import type { verify as source } from '../en/verify';

export const verify: Translation<typeof source> = {
  title: '검증',
  allRecordings: '모든 녹화',
  scope: {
    label: '검증 범위',
    segment: '이 클립',
    trip: '주행 전체',
  },
  again: '다시 검증',
  running: '봉인 확인 중…',
  progress: '{{completed}}/{{total}}',
  cancelled: {
    title: '검증을 취소했습니다',
    body: '결과를 보려면 다시 검증하세요.',
  },
  failed: '검증을 마치지 못했습니다',
  empty: {
    title: '아직 검증할 클립이 없습니다',
    body: '주행을 녹화한 뒤 봉인을 확인하세요.',
  },
  summary: {
    intact_other: '클립 {{count}}개가 녹화된 그대로입니다.',
    modified: '{{number}}번 클립이 녹화 후 변경되었습니다.',
    missing: '{{number}}번 클립의 영상이 삭제 기록 없이 사라졌습니다.',
    interrupted: '{{number}}번 클립 녹화 중 중단되어 영상이 없습니다.',
    pruned_other: '클립 {{count}}개가 이 휴대폰에 없습니다. 변조된 것은 없습니다.',
    deleted_other: '클립 {{count}}개를 삭제했습니다. 변조된 것은 없습니다.',
    inBackup_other:
      '클립 {{count}}개가 백업에 있습니다. 복원하면 여기에서 영상을 확인할 수 있습니다.',
    notBackedUp_other:
      '클립 {{count}}개가 백업되지 않았습니다. 녹화한 휴대폰에 남아 있을 수 있습니다.',
    headMissing: '이 휴대폰의 최신 봉인이 삭제되었거나 다시 만들어졌습니다.',
  },
  firstProblem: '첫 번째 문제: {{number}}번 클립, {{time}}',
  files: {
    match: '파일이 봉인과 일치합니다',
    checked: '{{total}}개 중 {{checked}}개 확인, {{size}}',
    none: '이 휴대폰에 확인할 영상이 없습니다',
    modified_other: '클립 {{count}}개가 봉인과 다릅니다',
    missing_other: '파일 {{count}}개가 없습니다',
  },
  chain: {
    intact: '체인이 이어져 있습니다',
    intactDetail: '삭제, 추가되거나 순서가 바뀐 봉인 없음',
    broken: '체인이 끊어졌습니다',
    brokenDetail: '봉인이 변경, 삭제되거나 이동되었습니다',
    forked: '서버의 봉인과 다릅니다',
    forkedDetail: '이 클립은 확인받을 수 없습니다. 새 주행은 새 체인으로 시작합니다.',
  },
  receipt: {
    valid: {
      title: '서버에서 확인됨',
      detail: '녹화 후 {{delay}} 이내',
    },
    delayed: {
      title: '늦게 확인됨',
      detail: '녹화 후 최대 {{delay}}. 신호가 없을 때 흔히 생깁니다',
    },
    none: {
      title: '확인 대기 중',
      detail: '{{total}}개 중 {{confirmed}}개 확인됨. 나머지는 연결되면 확인됩니다.',
    },
    unverified: {
      title: '서버 확인을 아직 검증하지 못했습니다',
      detail: '서버 키를 받도록 인터넷에 한 번 연결하세요',
    },
    clock_mismatch: {
      title: '휴대폰 시계가 빨랐습니다',
      detail: '기록된 시각보다 먼저 서버에 봉인이 도착했습니다',
    },
    invalid: {
      title: '서버 확인이 유효하지 않습니다',
      detail: '서버 서명이 클립과 일치하지 않습니다',
    },
  },
  gaps: {
    title_other: '녹화 공백 {{count}}곳',
    detail: '녹화되지 않은 시간 총 {{duration}}',
    row: '{{duration}} 녹화되지 않음',
  },
  timeInconsistent: {
    title: '시각이 맞지 않습니다',
    detail: '클립의 시각이나 길이가 앞뒤 클립과 맞지 않습니다',
  },
  reason: {
    file_mismatch: '영상이 봉인된 것과 다릅니다.',
    gps_mismatch: 'GPS 위치가 봉인된 것과 다릅니다.',
    link_hash_mismatch: '클립의 시각, 길이 또는 지문이 변경되었습니다.',
    prev_link_mismatch: '봉인이 이전 클립과 이어지지 않습니다.',
    sequence_mismatch: '앞선 봉인이 삭제되었거나 이동되었습니다.',
    index_mismatch: '클립의 순서가 맞지 않습니다.',
    receipt_invalid: '서버 서명이 이 클립과 일치하지 않습니다.',
    file_absent: '영상이 삭제 기록 없이 사라졌습니다.',
    interrupted: '이 클립이 저장되기 전에 녹화가 중단되었습니다.',
  },
  details: {
    sha256: '영상 지문(SHA-256)',
    linkHash: '봉인',
    receivedAt: '서버 수신 시각',
    recoveredAt: '앱 재시작 후 봉인됨',
    open: '클립 열기',
  },
  export: '증거 내보내기',
  restoreOriginal: '백업에서 원본 복원',
};
