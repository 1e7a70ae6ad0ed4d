export const exportReadme = {
  title: 'Roadseal 블랙박스 영상',
  period: '녹화 시간: {{start}} ~ {{end}} (UTC)',
  checkHeading: '확인 방법',
  checkPage:
    '{{verifierUrl}} 페이지를 열고 이 ZIP 파일을 끌어다 놓으세요. 계정은 필요 없으며 파일은 컴퓨터 밖으로 전송되지 않습니다. Roadseal 서버가 확인한 뒤로 영상이 변경되었는지 알려 주고, 시간·위치·속도와 함께 재생합니다.',
  checkChecksums:
    '영상 파일만 간단히 확인하려면 이 폴더에서 "sha256sum -c SHA256SUMS"를 실행하세요. 이 방법으로는 시간과 서버 확인 기록은 검증되지 않습니다.',
  contentsHeading: '폴더 내용',
  videos: '원본 영상',
  manifest: '각 클립의 시간, GPS 위치, 해시와 서버가 서명한 확인 기록',
  checksums: '봉인 당시 각 영상의 SHA-256 해시',
  route: '지도 프로그램용 주행 경로',
  limitsHeading: '이 검증으로 알 수 없는 것',
  limits:
    '카메라가 실제 장면을 촬영했는지, GPS 위치가 사실인지, 이 파일에 해당 주행의 모든 클립이 들어 있는지는 증명하지 않습니다. 또한 서버 운영자의 키와 시계를 신뢰한다는 전제가 있습니다.',
  forwarding:
    '이 ZIP 파일은 그대로 전달하세요. 메신저로 영상만 따로 보내면 다시 인코딩되어 검증을 통과하지 못합니다.',
};
