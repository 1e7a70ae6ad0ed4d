import type { Translation } from '../../types';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {
  headline: '증명할 수 있는',
  headlineAccent: '주행 영상.',
  tagline: '주행을 30초마다 봉인해,\n조금만 편집해도 드러납니다.',
  continueWithGoogle: 'Google 계정으로 계속',
  or: '또는',
  email: '이메일',
  password: '비밀번호',
  newPassword: '새 비밀번호',
  passwordHint: '8자 이상',
  forgotPassword: '비밀번호를 잊으셨나요?',
  signIn: '로그인',
  newHere: '처음이신가요?',
  createAnAccount: '계정 만들기',
  chooseLanguage: '언어: {{language}}',
  accountDeleted: '계정과 모든 녹화 영상이 삭제되었습니다.',
  expired: {
    title: '다시 로그인',
    message: '로그인이 만료되었습니다. 녹화는 계속할 수 있지만 백업은 로그인한 후에 재개됩니다.',
  },
  signUp: {
    title: '계정 만들기',
    message: '계정이 있으면 클립을 백업하고 봉인된 시각을 확인받을 수 있습니다.',
    submit: '가입하기',
    consent: '계속하면 이용약관과 개인정보 처리방침에 동의하게 됩니다.',
  },
  resetRequest: {
    title: '비밀번호 재설정',
    message: '가입한 이메일을 입력하면 인증 코드를 보내 드립니다.',
    submit: '코드 보내기',
  },
  resetCode: {
    title: '이메일을 확인하세요',
    message: '{{email}} 계정이 있으면 코드가 전송됩니다. 코드는 15분 동안 유효합니다.',
    code: '8자리 코드',
    submit: '저장하고 로그인',
    resend: '새 코드 받기',
    resent: '새 코드를 보냈습니다. 가장 최근 코드를 입력해 주세요.',
  },
  fieldErrors: {
    email_required: '이메일을 입력해 주세요.',
    email_invalid: 'name@example.com 형식으로 입력해 주세요.',
    password_required: '비밀번호를 입력해 주세요.',
    password_too_short: '8자 이상 입력해 주세요.',
    password_too_long: '256자 이하로 입력해 주세요.',
    code_invalid: '이메일에 있는 숫자 8자리를 입력해 주세요.',
  },
};
