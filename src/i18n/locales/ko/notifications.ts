import type { Translation } from '../../types';
import type { notifications as source } from '../en/notifications';

export const notifications: Translation<typeof source> = {
  recording: {
    channelName: '녹화',
    title: 'Roadseal 녹화 중',
    body: '주행 영상을 30초마다 봉인합니다.',
    stopLabel: '중지',
    protectLabel: '보호',
  },
  impact: {
    title_other: '충격 {{count}}회 감지 · 계속 녹화 중',
    body_other: '{{time}}에 최대 {{force}}. 클립을 보호했습니다.',
  },
  alertChannelName: '녹화 경고',
  alerts: {
    watchdog: {
      title: '녹화가 중단되었을 수 있습니다',
      body: '1분 넘게 봉인된 클립이 없습니다. 안전할 때 Roadseal을 열어 주세요.',
    },
    stalled: {
      title: '녹화되지 않고 있습니다',
      body: '카메라 영상이 들어오지 않습니다. 안전할 때 중지한 뒤 다시 시작해 주세요.',
    },
    camera_unavailable: {
      title: '녹화 일시정지',
      body: '카메라를 사용할 수 없습니다. 사용할 수 있게 되면 바로 이어서 녹화합니다.',
    },
    app_in_background: {
      title: '녹화 일시정지',
      body: '이 휴대폰에서는 Roadseal이 화면에 있을 때만 녹화됩니다. 앱으로 돌아가면 이어집니다.',
    },
    storage_full: {
      title: '녹화가 중지되었습니다',
      body: '저장 공간 가득 참 – 공간을 확보하거나 클립 보호를 해제하세요',
    },
    overheated: {
      title: '녹화가 중지되었습니다',
      body: '휴대폰이 너무 뜨겁습니다. 직사광선을 피해 식혀 주세요.',
    },
    error: {
      title: '녹화가 중지되었습니다',
      body: '문제가 발생했습니다. Roadseal을 열어 다시 시작해 주세요.',
    },
    start_failed: {
      title: '녹화를 시작하지 못했습니다',
      body: '카메라를 열 수 없습니다. 다른 카메라 앱을 닫고 다시 시도해 주세요.',
    },
    camera_denied: {
      title: '녹화를 시작하지 못했습니다',
      body: '휴대폰 설정에서 Roadseal의 카메라 사용을 허용해 주세요.',
    },
  },
};
