import type { Translation } from '../../types';
import type { failure as source } from '../en/failure';

export const failure: Translation<typeof source> = {
  notFoundTitle: '페이지를 찾을 수 없습니다',
  notFoundMessage: 'Roadseal에 없는 주소입니다.',
  errorTitle: '문제가 발생했습니다',
  errorMessage: '화면을 표시하지 못했습니다. 클립에는 영향이 없습니다.',
  goHome: '처음 화면으로',
  stillRecording: '계속 녹화 중',
  startupTitle: 'Roadseal을 시작하지 못했습니다',
  startupMessage:
    '저장 공간이 충분한지 확인한 후 Roadseal을 종료하고 다시 열어 주세요. 앱을 삭제하면 백업되지 않은 클립이 사라집니다.',
};
