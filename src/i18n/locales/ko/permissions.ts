import type { Translation } from '../../types';
import type { permissions as source } from '../en/permissions';

export const permissions: Translation<typeof source> = {
  step: '{{current}}/{{total}}단계',
  skip: '나중에',
  openSettings: '설정 열기',
  backupFound: {
    title: '백업을 찾았습니다',
    body: '녹화 설정은 나중에 해도 됩니다.',
    action: '내 클립 보기',
  },
  camera: {
    title: '도로를 촬영할 수 있게 해 주세요',
    body: '카메라가 주행을 30초 클립으로 녹화하고, 편집하면 드러나도록 클립마다 봉인합니다. 녹화를 시작하기 전에는 아무것도 저장되지 않습니다.',
    note: '휴대폰을 가로로 거치하면 도로를 더 넓게 찍을 수 있습니다.',
    allow: '카메라 허용',
    denied: '카메라 없이는 녹화할 수 없습니다. 휴대폰 설정에서 허용해 주세요.',
  },
  microphone: {
    title: '소리도 함께 녹음',
    body: '경적, 급제동 소리, 사고 후의 대화는 영상만큼 중요할 수 있습니다.',
    note: '동승자에게 알려 주세요. 지역에 따라 법적으로 동의가 필요합니다.',
    allow: '마이크 허용',
    denied: '휴대폰 설정에서 마이크를 허용할 때까지 소리 없이 녹화됩니다.',
  },
  location: {
    title: '위치와 속도까지 증명',
    body: '위치와 속도가 클립과 함께 봉인되고, 재생할 때 지도에 표시됩니다.',
    note: '‘앱 사용 중에만 허용’과 정확한 위치를 선택하세요.',
    allow: '위치 허용',
    denied:
      '녹화는 할 수 있습니다. 휴대폰 설정에서 위치를 허용할 때까지 클립에 ‘GPS 없음’으로 표시됩니다.',
    deniedOnce:
      '위치와 속도 없이도 녹화할 수 있습니다. 나중에 허용하려면 녹화 화면에서 ‘GPS 없음’을 누르세요.',
  },
  backgroundLocation: {
    title: '백그라운드 위치',
    body: '‘항상 허용’을 선택하면 Roadseal이 화면에 없을 때도 위치를 확인할 수 있습니다. 녹화 중에만 사용합니다.',
    note: '선택 사항입니다. 허용하지 않아도 녹화됩니다.',
    allow: '백그라운드에서 허용',
    denied: '허용하지 않아도 녹화됩니다. 휴대폰 설정에서 바꿀 수 있습니다.',
  },
  notifications: {
    title: '녹화가 멈추면 바로 알림',
    body: '녹화가 예기치 않게 멈추면 소리와 함께 이유를 알려 드립니다.',
    note: '녹화와 관련된 알림만 보냅니다.',
    backgroundNote: '다른 앱을 쓰는 동안에도 알림에서 중지와 보호 버튼을 누를 수 있습니다.',
    allow: '알림 허용',
    denied: '녹화가 멈춰도 알려 드릴 수 없습니다. 휴대폰 설정에서 알림을 허용할 수 있습니다.',
  },
  battery: {
    title: '다른 앱을 써도 계속 녹화',
    body: '일부 휴대폰은 배터리를 아끼려고 주행 중에도 앱을 종료합니다. Roadseal을 배터리 최적화에서 제외해 주세요.',
    note: '설정에서 ‘배터리’를 열고 ‘제한 없음’을 선택하세요.',
  },
  dailyDriving: {
    title: '하루에 얼마나 운전하나요?',
    body: 'Roadseal은 반복 녹화를 합니다. 공간이 차면 새 클립이 가장 오래된 클립을 대체하며, 충격 당시의 클립은 남습니다.',
    option: '{{duration}} 이내',
    size: '최대 {{size}} 사용',
    exceedsFreeSpace: '{{size}} 필요, 남은 공간 {{free}}',
  },
  mobileData: {
    title: '보호된 클립을 모바일 데이터로도 백업할까요?',
    body: '충격이 감지되거나 ‘보호’를 누르면 그때의 클립이 보호되어 자동 정리되지 않습니다. 나머지 클립은 항상 Wi-Fi에서만 백업합니다.',
    allow: '네, 바로 백업',
    allowDetail: '충격 1회당 약 70 MB',
    wait: '아니요, Wi-Fi에서만',
    waitDetail: '사고로 휴대폰이 파손되면 클립도 사라집니다',
  },
  changeLater: '설정에서 언제든 바꿀 수 있습니다.',
  finish: '완료',
};
