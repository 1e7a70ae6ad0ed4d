import type { Translation } from '../../types';
import type { deleteAccount as source } from '../en/deleteAccount';

export const deleteAccount: Translation<typeof source> = {
  title: '계정 삭제',
  heading: '되돌릴 수 없습니다',
  message: '{{email}} 계정을 삭제하면 다음 항목이 영구적으로 사라집니다.',
  phoneTitle: '이 휴대폰의 모든 클립',
  phoneDescription: '보호된 클립 포함',
  backupTitle: '백업 전체',
  backupDescription: '영상, 경로, 봉인 기록',
  sharesTitle: '공유한 링크',
  sharesDescription: '즉시 열 수 없게 됩니다',
  exportFirst: '보험 처리에 필요할 수 있는 영상은 먼저 ZIP으로 내보내세요.',
  stopsRecording: '진행 중인 녹화도 중지됩니다.',
  confirmationWord: '삭제',
  confirmationLabel: '확인을 위해 ‘{{word}}’를 입력하세요',
  googleNote: 'Google에서 본인 확인을 요청합니다.',
  wrongPassword: '비밀번호가 올바르지 않습니다.',
  wrongGoogleAccount: '로그인할 때 사용한 Google 계정을 선택해 주세요.',
  offline: '오프라인 상태입니다. 계정을 삭제하려면 인터넷에 연결해 주세요.',
  submit: '모두 삭제',
  deleting: '삭제 중…',
};
