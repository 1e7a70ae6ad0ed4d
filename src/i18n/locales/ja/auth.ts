import type { Translation } from '../../types';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {
  headline: 'その映像を、',
  headlineAccent: '確かな証拠に。',
  tagline: '走行を30秒ごとに封印。\nどんな編集も見逃しません。',
  continueWithGoogle: 'Google で続ける',
  or: 'または',
  email: 'メールアドレス',
  password: 'パスワード',
  newPassword: '新しいパスワード',
  passwordHint: '8文字以上',
  forgotPassword: 'パスワードをお忘れですか？',
  signIn: 'ログイン',
  newHere: '初めての方は',
  createAnAccount: 'アカウントを作成',
  chooseLanguage: '言語: {{language}}',
  accountDeleted: 'アカウントとすべての録画を削除しました。',
  expired: {
    title: '再ログイン',
    message:
      'ログインの有効期限が切れました。録画はできますが、バックアップはログインするまで停止します。',
  },
  signUp: {
    title: 'アカウントを作成',
    message: 'アカウントでクリップをバックアップし、封印した時刻を証明します。',
    submit: '登録する',
    consent: '続行すると、利用規約とプライバシーポリシーに\n同意したことになります。',
  },
  resetRequest: {
    title: 'パスワードの再設定',
    message: '登録したメールアドレスに確認コードをお送りします。',
    submit: 'コードを送信',
  },
  resetCode: {
    title: 'メールを確認',
    message: '{{email}} が登録済みの場合、コードが届きます。有効期限は15分です。',
    code: '8桁のコード',
    submit: '保存してログイン',
    resend: 'コードを再送信',
    resent: '新しいコードを送信しました。最新のコードを入力してください。',
  },
  fieldErrors: {
    email_required: 'メールアドレスを入力してください。',
    email_invalid: 'name@example.com の形式にしてください。',
    password_required: 'パスワードを入力してください。',
    password_too_short: '8文字以上で入力してください。',
    password_too_long: '256文字以内で入力してください。',
    code_invalid: 'メールに記載された8桁の数字を入力してください。',
  },
};
