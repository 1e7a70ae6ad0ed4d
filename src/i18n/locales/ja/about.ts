import type { Translation } from '../../types';
import type { about as source } from '../en/about';

export const about: Translation<typeof source> = {
  title: 'Roadsealについて',
  version: 'バージョン {{version}}',
  howItWorks: '仕組み',
  steps: {
    seal: {
      title: '30秒ごとに封印',
      description: '各クリップの電子指紋を前のクリップとつなぐため、編集や削除があれば分かります。',
    },
    confirm: {
      title: 'サーバーが時刻を確認',
      description: 'サーバーが封印を受け取った時刻に署名します。',
    },
    protect: {
      title: '衝撃時に保護',
      description: '衝撃前後のクリップはループで上書きされず、最優先でバックアップされます。',
    },
    share: {
      title: '誰でも検証できる',
      description: '保険会社や警察は、アプリもアカウントも使わずにブラウザで映像を検証できます。',
    },
  },
  licences: 'オープンソースライセンス',
  licencesIntro:
    'Roadsealは以下のソフトウェアを使用しています。名前をタップするとライセンスを表示します。',
};
