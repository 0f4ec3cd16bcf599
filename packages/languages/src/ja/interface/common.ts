import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: '天気',
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  retry: '再試行',
  undo: '元に戻す',
  loading: '読み込み中',
  openSettings: '設定を開く',
  cannotShow: '表示できませんでした',
  failures: {
    offline: '接続できません。ネットワークをご確認ください。',
    timeout: 'サービスが時間内に応答しませんでした。',
    unavailable: '現在、サービスを利用できません。',
    busy: 'サービスが混み合っています。少し待ってからお試しください。',
    refused: 'うまくいきませんでした。もう一度お試しください。',
  },
};
