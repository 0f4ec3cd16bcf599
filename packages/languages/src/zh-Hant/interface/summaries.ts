import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: '通知',
  off: '關閉',
  kinds: { today: '今日摘要', tomorrow: '明日摘要' },
  kindHints: { today: '當天的天氣', tomorrow: '隔天的天氣' },
  time: '時間',
  days: '重複',
  preview: '預覽',
  noPreview: '目前無法預覽。',
  next: (weekday, time, zone) => `下次傳送：${weekday} ${time}（${zone}）`,
  sendNow: '立即傳送一則',
  sent: '已送出',
  sentTooOften: '這個小時的傳送次數已用完，請稍後再試。',

  sendBy: '傳送方式',
  channels: { push: '推播', email: '郵件', both: '兩者' },
  signInForEmail: '登入以使用電子郵件',
  emailNotServed: '這部伺服器不寄送電子郵件。',
  bounced: '已停止寄送郵件',
  bouncedReason: '寄到你信箱的郵件遭到退回。',
  resumeEmail: '重新開啟',

  pushHere: '這部裝置會收到推播',
  noPushHere: '這部裝置收不到推播',
  pushObstacles: {
    unasked: '需要先取得你的允許。',
    denied: '通知已在設定中遭到封鎖。',
    unsupported: '這個瀏覽器不支援推播。在 iPhone 上，請先將 App 加入主畫面。',
    notServed: '這部伺服器不會推播到這類裝置。',
    noToken: '無法連上推播服務。',
    noGoogle: '無法連上推播所需的 Google Play 服務。',
  },
  offerPush: '也要在這部裝置接收每日摘要嗎？',
  allow: '允許通知',
  useEmail: '使用電子郵件',

  place: '地點',
  placeClock: '時間以這個地點的當地時間為準。',
  language: '摘要語言',

  save: '儲存',
  saved: '已儲存',
  savedHere: '已儲存，連上網路後生效。',
  leftOff: '這部裝置無法接收推播，摘要維持關閉。',
  unsaved: '變更尚未儲存。',
  discard: '捨棄',

  travel: {
    title: '正在旅行嗎？',
    question: (town, here) => `每日摘要的地點是${town}，要改成${here}嗎？`,
    move: '更改',
    pause: '暫停',
    keep: '保留',
    paused: '已暫停，可到設定中重新開啟。',
  },
};
