import type { Translation } from '../../types';
import type { errors as source } from '../en/errors';

export const errors: Translation<typeof source> = {
  network_unavailable: '네트워크에 연결할 수 없습니다. 연결을 확인하고 다시 시도해 주세요.',
  server_unavailable: '지금은 Roadseal 서버에 연결할 수 없습니다. 잠시 후 다시 시도해 주세요.',
  session_expired: '로그인이 만료되었습니다. 설정에서 다시 로그인해 주세요.',
  rate_limited: '시도 횟수가 너무 많습니다. 몇 분 후에 다시 시도해 주세요.',
  invalid_credentials: '이메일 또는 비밀번호가 올바르지 않습니다.',
  invalid_email: 'name@example.com 형식의 이메일을 입력해 주세요.',
  invalid_reset_code: '코드가 올바르지 않거나 만료되었습니다.',
  email_already_registered: '이미 가입된 이메일입니다. 처음 가입한 방법으로 로그인해 주세요.',
  google_cancelled: 'Google 로그인이 취소되었습니다.',
  google_sign_in_unavailable: '지금은 Google 로그인을 사용할 수 없습니다.',
  quota_exceeded: '백업 공간이 가득 찼습니다. 설정에서 백업 공간을 확보해 주세요.',
  not_in_backup: '이 클립은 백업에 없습니다.',
  removed_from_backup: '백업에서 삭제한 클립은 다시 백업할 수 없습니다.',
  backup_damaged: '백업본이 봉인과 일치하지 않아 사용하지 않았습니다.',
  storage_full: '휴대폰의 저장 공간이 부족합니다. 공간을 확보한 후 다시 시도해 주세요.',
  not_backed_up: '아직 백업되지 않은 클립이 있습니다.',
  no_video: '영상이 남아 있는 클립이 없습니다.',
  range_too_long: '클립이 너무 많습니다. 더 짧은 구간을 선택해 주세요.',
  chain_fork: '서버에 다른 봉인 기록이 있어 이 클립을 공유할 수 없습니다.',
  invalid_value: '허용 범위를 벗어난 값입니다.',
  locked_while_recording: '변경하려면 녹화를 중지해 주세요.',
  save_failed: '설정을 저장하지 못했습니다. 공간을 확보한 후 다시 시도해 주세요.',
  unexpected: '문제가 발생했습니다. 다시 시도해 주세요.',
};
