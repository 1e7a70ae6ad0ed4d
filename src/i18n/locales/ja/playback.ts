import type { Translation } from '../../types';
import type { playback as source } from '../en/playback';

export const playback: Translation<typeof source> = {
  subtitle: 'クリップ {{number}}/{{total}} · {{camera}}',
  subtitleWithoutCamera: 'クリップ {{number}}/{{total}}',
  camera: {
    rear: '背面カメラ',
    front: '前面カメラ',
  },
  noGps: 'GPSなし',
  play: '再生',
  pause: '一時停止',
  previous: '前のクリップ',
  next: '次のクリップ',
  position: 'クリップ内の位置',
  rate: '再生速度',
  enterFullScreen: '全画面表示',
  exitFullScreen: '全画面表示を終了',
  route: {
    label: '走行ルート',
    hint: 'ルートをタップして移動',
    zoomIn: '拡大',
    zoomOut: '縮小',
    emptyTitle: 'この走行のルートはありません',
    emptyBody: 'これらのクリップにGPS位置は保存されていません。',
    notBackedUpTitle: 'ルートはバックアップにありません',
    notBackedUpBody: 'GPS位置は映像と一緒にバックアップされます。',
  },
  unavailable: {
    inBackup: 'このクリップはバックアップにあります。',
    notBackedUp:
      'このクリップは未バックアップです。録画した端末に残っている可能性があります。その端末は手放さず、Roadsealを開いてください。',
    pruned: '容量確保のため上書きされました。封印は残っています。',
    deleted: 'このクリップは削除済みです。封印は残っています。',
    missing: '録画が中断され、このクリップは保存できませんでした。',
    unplayable: 'このファイルは再生できません。\n改変の有無は検証で確認できます。',
  },
  modifiedWarning: 'このクリップは封印と一致しません。',
  protectTitle: '保護',
  protectBody: '保護したクリップは上書きされず、優先してバックアップされます。',
  notFound: {
    title: 'このクリップは見つかりません',
    body: '別のアカウントのクリップの可能性があります。',
    action: 'クリップへ',
  },
};
