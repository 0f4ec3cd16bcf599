import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: '天氣',
  back: '返回',
  close: '關閉',
  cancel: '取消',
  retry: '再試一次',
  undo: '復原',
  loading: '載入中',
  openSettings: '開啟設定',
  cannotShow: '無法顯示這項內容',
  failures: {
    offline: '沒有連線，請檢查網路。',
    timeout: '服務回應逾時。',
    unavailable: '服務目前無法使用。',
    busy: '系統忙碌中，請稍後再試。',
    refused: '操作沒有成功，請再試一次。',
  },
};
