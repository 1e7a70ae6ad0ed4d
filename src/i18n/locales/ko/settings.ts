import type { Translation } from '../../types';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  title: '설정',
  usage: '{{used}} / {{total}}',
  recording: {
    section: '녹화',
    camera: '카메라',
    rear: '후면',
    front: '전면',
    audio: '소리 녹음',
    locked: '녹화 중에는 변경 불가',
    microphoneMessage: '휴대폰 설정에서 마이크를 허용한 후 소리 녹음을 켜 주세요.',
    autoStart: '앱 실행 시 녹화',
    autoStartDescription: 'Roadseal을 열면 바로 시작합니다',
    loop: '반복 녹화 공간',
    loopDescription: '약 {{duration}} 분량, 이후 오래된 클립부터 정리',
    lowerLoopTitle: '반복 녹화 공간을 {{size}}로 줄일까요?',
    lowerLoopMessage:
      '현재 클립이 {{used}}를 사용 중입니다. 보호되지 않은 오래된 클립은 백업 여부와 관계없이 휴대폰에서 삭제됩니다.',
    lowerLoopConfirm: '줄이고 클립 삭제',
    impact: '충격 감도',
    impactDescription: '낮을수록 더 자주 보호합니다',
    permissions: '휴대폰 권한',
    permissionsDescription: '카메라, 위치, 알림',
  },
  backup: {
    section: '백업',
    wifiOnly: 'Wi-Fi에서만 업로드',
    protectedOnCellular: '보호된 클립은 모바일 데이터 사용',
    protectedOnCellularDescription: '충격 1회당 약 70 MB',
    sealNote:
      '클립의 봉인(1 KB 미만)과 충격의 시각·세기(영상과 위치 제외)는 서버가 시각을 확인할 수 있도록 모든 네트워크에서 즉시 전송됩니다.',
  },
  storage: {
    section: '저장 공간',
    phone: '이 휴대폰',
    phoneDescription: '{{size}} 보호됨',
    backup: '백업',
    backupUnknown: '온라인일 때 표시됩니다',
    nearlyFull: '거의 가득 참',
  },
  cleanup: {
    title: '백업 공간',
    onceSection: '지금 공간 확보',
    olderThan: '다음 기간이 지난 보호되지 않은 클립 삭제',
    days_other: '{{count}}일',
    remove: '백업에서 삭제',
    removeTitle: '{{age}}이 지난 클립을 삭제할까요?',
    warning:
      '해당 기간이 지난 보호되지 않은 클립이 백업에서 영구 삭제됩니다. 휴대폰에 없는 클립은 복구할 수 없습니다.',
    removed_other: '클립 {{count}}개를 삭제해 {{size}}를 확보했습니다.',
    nothingRemoved: '해당하는 클립이 없습니다.',
    ruleSection: '앞으로',
    rule: '자동 삭제',
    ruleOff: '안 함',
    ruleAfter: '{{age}} 후',
    ruleTitle: '{{age}}이 지난 클립을 항상 삭제할까요?',
    note: '보호된 클립과 공유 중인 링크의 클립은 항상 유지됩니다. 휴대폰에 있는 클립은 삭제되지 않습니다.',
  },
  evidence: {
    section: '증거',
    verifyAll: '모든 녹화 검증',
    shares: '공유한 링크',
  },
  display: {
    section: '화면',
    units: '단위',
    theme: '테마',
    themeNote: '녹화 화면은 항상 어둡게 표시됩니다.',
    themes: {
      system: '시스템',
      dark: '다크',
      light: '라이트',
    },
  },
  account: {
    section: '계정',
    providers: {
      email: '이메일로 로그인됨',
      google: 'Google로 로그인됨',
    },
    signOut: '로그아웃',
    signOutTitle: '로그아웃할까요?',
    signOutMessage: '클립은 이 휴대폰에 남아 있어 다시 로그인하면 볼 수 있습니다.',
    signOutRecording: '진행 중인 녹화가 중지됩니다.',
    signOutPending_other:
      '클립 {{count}}개가 백업되지 않았습니다. 다시 로그인할 때까지 백업되지 않습니다.',
  },
  information: '정보',
};
