import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: '即時',
  updatedAgo: { other: '#分鐘前更新' },
  stale: (when) => `舊畫面 – ${when}`,
  dateAndTime: (date, time) => `${date} ${time}`,
  timeUnknown: '拍攝時間不明',
  away: (distance) => `距離${distance}`,
  noneNearby: '附近沒有即時影像',
  unavailable: '無法載入即時影像',
  pictureOf: (title) => `即時影像：${title}`,
  addWebcam: '新增攝影機',
  timelapse: '縮時攝影',
  noFrames: '這部攝影機沒有近期畫面',
  play: '播放',
  pause: '暫停',
  scrubber: '畫面時間',
};
