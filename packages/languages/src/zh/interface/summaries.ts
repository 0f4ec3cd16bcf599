import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: '通知',
  off: '已关闭',
  kinds: { today: '今日简报', tomorrow: '明日简报' },
  kindHints: { today: '当天的天气', tomorrow: '第二天的天气' },
  time: '时间',
  days: '重复',
  preview: '预览',
  noPreview: '暂时无法预览。',
  next: (weekday, time, zone) => `下次发送：${weekday} ${time}（${zone}）`,
  sendNow: '立即发送一条',
  sent: '已发送',
  sentTooOften: '本小时的发送次数已用完，请稍后再试。',

  sendBy: '发送方式',
  channels: { push: '推送', email: '邮件', both: '两者' },
  signInForEmail: '登录后可使用邮件',
  emailNotServed: '此服务器不发送邮件。',
  bounced: '邮件已停用',
  bouncedReason: '发往你邮箱的邮件被退回了。',
  resumeEmail: '重新开启',

  pushHere: '此设备会收到推送',
  noPushHere: '此设备收不到推送',
  pushObstacles: {
    unasked: '需要先获得你的许可。',
    denied: '通知已在设置中被禁止。',
    unsupported: '此浏览器不支持推送。在 iPhone 上，请先将应用添加到主屏幕。',
    notServed: '此服务器不向这类设备推送。',
    noToken: '无法连接推送服务。',
    noGoogle: '无法连接推送所需的 Google Play 服务。',
  },
  offerPush: '也在此设备上接收每日简报吗？',
  allow: '允许通知',
  useEmail: '使用邮件',

  place: '地点',
  placeClock: '发送时间以该地点的当地时间为准。',
  language: '简报语言',

  save: '保存',
  saved: '已保存',
  savedHere: '已保存，联网后生效。',
  leftOff: '此设备无法接收推送，简报仍处于关闭状态。',
  unsaved: '更改尚未保存。',
  discard: '放弃更改',

  travel: {
    title: '出门在外？',
    question: (town, here) => `你的每日简报地点是${town}，要改为${here}吗？`,
    move: '更改',
    pause: '暂停',
    keep: '保留',
    paused: '已暂停，可在设置中重新开启。',
  },
};
