import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'ライブ',
  updatedAgo: { other: '#分前に更新' },
  stale: (when) => `古い画像 – ${when}`,
  dateAndTime: (date, time) => `${date} ${time}`,
  timeUnknown: '撮影時刻不明',
  away: (distance) => `${distance}先`,
  noneNearby: '近くにライブカメラはありません',
  unavailable: 'ライブカメラを読み込めませんでした',
  pictureOf: (title) => `ライブカメラの画像：${title}`,
  addWebcam: 'カメラを登録',
  timelapse: 'タイムラプス',
  noFrames: 'このカメラには最近の画像がありません',
  play: '再生',
  pause: '一時停止',
  scrubber: '撮影時刻',
};
