import type { Translation } from '../../types';
import type { about as source } from '../en/about';

export const about: Translation<typeof source> = {
  title: 'Roadseal 소개',
  version: '버전 {{version}}',
  howItWorks: '작동 방식',
  steps: {
    seal: {
      title: '30초마다 봉인',
      description: '각 클립의 디지털 지문이 이전 클립과 연결되어, 편집하거나 삭제하면 드러납니다.',
    },
    confirm: {
      title: '서버에서 확인',
      description: '서버가 각 봉인을 받은 시각에 서명합니다.',
    },
    protect: {
      title: '충격 시 보호',
      description: '충격 전후의 클립은 자동 정리되지 않으며 가장 먼저 백업됩니다.',
    },
    share: {
      title: '누구나 검증 가능',
      description: '보험사나 경찰이 앱이나 계정 없이 브라우저에서 영상을 검증할 수 있습니다.',
    },
  },
  licences: '오픈소스 라이선스',
  licencesIntro:
    'Roadseal은 다음 소프트웨어로 만들어졌습니다. 이름을 누르면 라이선스를 볼 수 있습니다.',
};
