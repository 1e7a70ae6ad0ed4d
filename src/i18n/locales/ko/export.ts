import type { Translation } from '../../types';
import type { exportScreen as source } from '../en/export';

export const exportScreen: Translation<typeof source> = {
  title: '증거 내보내기',
  scope: {
    label: '내보낼 범위',
    segment: '이 클립',
    incident: '전후 2분',
    trip: '주행 전체',
  },
  routeNotice: '검토자에게는 이 구간의 경로만 보입니다.',
  verdict: {
    pass: '검토자에게 ‘원본 그대로’로 표시됩니다',
    warn: '검토자에게 주의 사항이 표시됩니다',
    fail: '검토자에게 검증 실패로 표시됩니다',
    withoutVideo_other: '클립 {{count}}개에 영상이 없습니다',
    gpsWithheld: '일부 GPS 위치가 남아 있지 않습니다',
    offline: '서버 확인을 위해 인터넷에 연결하세요.',
    details: '자세히 보기',
  },
  link: {
    section: '링크 보내기',
    body: '보험사나 경찰이 앱이나 계정 없이 영상을 보고 검증할 수 있습니다.',
    expiry: '링크 유효 기간',
    days_other: '{{count}}일',
    create: '링크 만들기',
    uploadAndCreate: '{{size}} 업로드 후 링크 생성',
    waiting: '이 화면에서 기다려 주세요. 업로드가 끝나면 링크가 만들어집니다.',
    notBackedUp_other:
      '클립 {{count}}개를 먼저 백업합니다. Wi-Fi가 없으면 모바일 데이터를 사용합니다.',
    removed_other: '클립 {{count}}개는 백업에서 삭제되어 ZIP에만 포함됩니다.',
    created: '링크를 만들었습니다',
    createdBody:
      '링크가 있는 사람은 {{expiry}}까지 이 클립을 볼 수 있습니다. 언제든 해제할 수 있습니다.',
  },
  file: {
    section: '파일 보내기',
    bundle: '증거 ZIP',
    bundleBody: '원본 영상, 봉인, 경로, 검증 방법',
    download: '먼저 백업에서 {{size}}를 다운로드합니다',
    video: '영상만',
    videoBody: '봉인 없이 {{number}}번 클립만. 영상만 받는 접수처용',
  },
  phase: {
    verifying: '봉인 확인 중…',
    downloading: '백업에서 다운로드 중…',
    packing: '파일 준비 중…',
  },
  failed: '내보내지 못했습니다',
  originalsSafe: '클립은 그대로 있습니다.',
};
