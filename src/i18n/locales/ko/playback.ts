import type { Translation } from '../../types';
import type { playback as source } from '../en/playback';

export const playback: Translation<typeof source> = {
  subtitle: '클립 {{number}}/{{total}} · {{camera}}',
  subtitleWithoutCamera: '클립 {{number}}/{{total}}',
  camera: {
    rear: '후면 카메라',
    front: '전면 카메라',
  },
  noGps: 'GPS 없음',
  play: '재생',
  pause: '일시정지',
  previous: '이전 클립',
  next: '다음 클립',
  position: '클립 내 위치',
  rate: '재생 속도',
  enterFullScreen: '전체 화면',
  exitFullScreen: '전체 화면 종료',
  route: {
    label: '주행 경로',
    hint: '경로를 탭하면 이동합니다',
    zoomIn: '확대',
    zoomOut: '축소',
    emptyTitle: '이 주행의 경로가 없습니다',
    emptyBody: '이 클립에는 저장된 GPS 위치가 없습니다.',
    notBackedUpTitle: '경로가 백업에 없습니다',
    notBackedUpBody: 'GPS 위치는 영상과 함께 백업됩니다.',
  },
  unavailable: {
    inBackup: '이 클립은 백업에 있습니다.',
    notBackedUp:
      '백업되지 않은 클립입니다. 녹화한 휴대폰에 남아 있을 수 있으니, 그 휴대폰을 보관하고 Roadseal을 열어 주세요.',
    pruned: '공간 확보를 위해 정리된 클립입니다. 봉인은 남아 있습니다.',
    deleted: '삭제한 클립입니다. 봉인은 남아 있습니다.',
    missing: '녹화가 중단되어 이 클립을 저장하지 못했습니다.',
    unplayable: '재생할 수 없는 파일입니다.\n검증에서 변조 여부를 확인하세요.',
  },
  modifiedWarning: '이 클립은 봉인과 일치하지 않습니다.',
  protectTitle: '보호',
  protectBody: '보호된 클립은 자동으로 정리되지 않으며 가장 먼저 백업됩니다.',
  notFound: {
    title: '이 휴대폰에 없는 클립입니다',
    body: '다른 계정의 클립일 수 있습니다.',
    action: '클립으로 이동',
  },
};
