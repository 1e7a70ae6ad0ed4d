import type { Translation } from '../../types';
import type { record as source } from '../en/record';

export const record: Translation<typeof source> = {
  status: {
    idle: '준비됨',
    starting: '시작 중…',
    recording: 'REC {{elapsed}}',
    interrupted: '일시정지됨',
    stopping: '봉인 중…',
    failed: '중지됨',
  },
  gps: {
    good: 'GPS ±{{accuracy}}',
    weak: 'GPS 약함',
    searching: 'GPS 찾는 중…',
    none: 'GPS 없음',
    allow: 'GPS 없음 · 허용',
  },
  freeStorage: '{{size}} 남음',
  loopKeeps: '{{duration}} 보관',
  sealedCount_other: '클립 {{count}}개 봉인',
  speedUnknown: '속도 알 수 없음',
  start: '녹화 시작',
  stop: '녹화 중지',
  protect: '보호',
  protectHint: '지금과 앞뒤의 클립을 보호합니다',
  protection: {
    impactCount_other: '충격 {{count}}회',
    clipCount_other: '클립 {{count}}개 보호됨',
    uploadNow: '지금 업로드 · 약 {{size}}',
  },
  camera: {
    rear: '후면',
    front: '전면',
    rearLabel: '후면 카메라. 전면 카메라로 전환',
    frontLabel: '전면 카메라. 후면 카메라로 전환',
  },
  audio: {
    on: '소리 켬',
    off: '소리 끔',
    onLabel: '소리 켬. 소리 끄기',
    offLabel: '소리 끔. 소리 켜기',
  },
  announcements: '공지사항',
  announcementsUnread_other: '공지사항, 읽지 않음 {{count}}개',
  dim: {
    start: '화면 어둡게',
    end: '탭하면 밝아집니다',
    title: '어두운 화면',
  },
  setup: {
    title: '녹화 설정이 필요합니다',
    body: '1분 정도 걸립니다.',
    action: '녹화 설정하기',
  },
  cameraDenied: {
    title: '카메라 접근이 꺼져 있습니다',
    body: '주행을 녹화하려면 카메라가 필요합니다. 저장된 클립은 그대로 있습니다.',
  },
  microphoneDenied: {
    title: '마이크 접근이 꺼져 있습니다',
  },
  stayOnScreen: {
    title: '앱을 화면에 띄워 두세요',
    body: 'iPhone에서는 화면에 떠 있는 앱만 촬영할 수 있습니다. 다른 앱으로 전환하거나 화면을 잠그면 클립을 봉인하고 알린 뒤, 돌아오면 녹화를 이어 갑니다.',
    confirm: '확인하고 시작',
  },
  notice: {
    more_other: '알림 {{count}}개 더 보기',
    impact: {
      title: '충격 감지 · {{force}}',
      body: '충격 당시와 앞뒤 클립을 보호했습니다.',
    },
    protected: {
      title: '보호됨',
      body: '지금과 앞뒤의 클립은 자동 정리되지 않습니다.',
    },
    saved: '주행 저장됨',
    microphonePaused: {
      title: '마이크 일시정지됨',
      body: '통화나 다른 앱이 사용 중입니다. 영상은 계속 녹화됩니다.',
    },
    cameraInterrupted: {
      title: '카메라 중단됨',
      body: '마지막 클립은 봉인했습니다. 카메라를 쓸 수 있게 되면 바로 이어서 녹화합니다.',
    },
    stalled: {
      title: '영상이 저장되지 않고 있습니다',
      body: '카메라가 응답하지 않습니다. 안전할 때 중지했다가 다시 시작하세요.',
    },
    hot: {
      title: '휴대폰이 뜨겁습니다',
      body: '화질을 낮춰 계속 녹화합니다. 직사광선을 피해 주세요.',
    },
    storageLow: {
      title: '저장 공간 부족',
      body: '보호되지 않은 오래된 클립부터 정리해 공간을 확보합니다.',
    },
    loopCrowded: {
      title: '보호된 클립이 공간을 많이 차지합니다',
      body: '이제 주행 영상을 {{duration}}만 보관합니다.',
      action: '{{size}}로 늘리기',
    },
    clockAhead: {
      title: '휴대폰 시계가 빠릅니다',
      body: '클립의 시각을 확인받을 수 있도록 날짜와 시간을 자동으로 설정하세요.',
    },
    storageFull: {
      title: '저장 공간 가득 참 – 공간을 확보하거나 클립 보호를 해제하세요',
      body: '녹화가 중지되었습니다. 지금까지의 영상은 모두 봉인되었습니다.',
    },
    overheated: {
      title: '과열로 녹화 중지',
      body: '지금까지의 영상은 봉인되었습니다. 휴대폰을 식힌 뒤 다시 시작하세요.',
    },
    failed: {
      title: '녹화가 예기치 않게 중지되었습니다',
      body: '이전 클립은 봉인되었습니다. 안전할 때 다시 시작하세요.',
    },
    startFailed: {
      title: '녹화를 시작하지 못했습니다',
      body: '카메라를 쓰는 다른 앱을 닫고 다시 시도하세요.',
    },
    recovered: {
      title: '지난 녹화가 끊겼습니다',
      sealed: '녹화 중에 Roadseal이 종료되었습니다. 마지막 클립은 복구해 봉인했습니다.',
      missing:
        '녹화 중에 Roadseal이 종료되었습니다. 마지막 클립은 읽을 수 없어 ‘누락됨’으로 표시했습니다.',
      closed: '녹화 중에 Roadseal이 종료되었습니다. 그 전의 클립은 모두 봉인되어 있습니다.',
    },
    viewClips: '클립 보기',
    less: '접기',
  },
  summary: {
    keep: '보관',
    keepDetail: '충격 당시의 클립을 계속 보호합니다',
    keepAround: '전후 2분까지 보관',
    keepAroundDetail: '경찰이 흔히 요청하는 범위까지 보호합니다',
    release: '해제',
    releaseDetail: '단순한 노면 충격이었나요? 보호를 해제해 자동 정리되게 합니다',
    decision: '보관 범위',
    title_other: '이번 주행 중 충격 {{count}}회',
    watch: '재생',
    protected: '보호됨',
    unprotected: '보호 해제됨',
    protectAll: '모두 보호',
    unprotectAll: '모두 보호 해제',
  },
};
