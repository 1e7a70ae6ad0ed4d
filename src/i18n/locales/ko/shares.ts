import type { Translation } from '../../types';
import type { shares as source } from '../en/shares';

export const shares: Translation<typeof source> = {
  title: '공유한 링크',
  message:
    '{{date}} {{start}}~{{end}}(UTC{{offset}})의 블랙박스 영상입니다. 링크를 열면 앱이나 계정 없이 영상을 보고 변조 여부를 확인할 수 있습니다. 링크는 {{expiry}}에 만료됩니다.\n{{url}}',
  send: '링크 보내기',
  status: {
    active: '사용 중',
    expired: '만료됨',
    revoked: '해제됨',
  },
  expires: '{{date}} 만료',
  created: '{{date}} 생성',
  revoke: {
    action: '해제',
    title: '이 링크를 해제할까요?',
    body: '링크가 즉시 작동하지 않습니다. 이미 다운로드한 파일은 회수되지 않습니다.',
    confirm: '링크 해제',
  },
  empty: {
    title: '공유한 링크가 없습니다',
    body: '클립을 열고 내보내기를 탭해 보험사에 링크를 보내세요.',
  },
  failed: '링크를 불러오지 못했습니다',
};
