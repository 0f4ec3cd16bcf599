import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: '实时',
  updatedAgo: { other: '#分钟前更新' },
  stale: (when) => `较早画面 – ${when}`,
  dateAndTime: (date, time) => `${date} ${time}`,
  timeUnknown: '拍摄时间未知',
  away: (distance) => `距此${distance}`,
  noneNearby: '附近没有实景摄像头',
  unavailable: '无法加载实景画面',
  pictureOf: (title) => `实景画面：${title}`,
  addWebcam: '添加摄像头',
  timelapse: '延时摄影',
  noFrames: '此摄像头没有近期画面',
  play: '播放',
  pause: '暂停',
  scrubber: '画面时间',
};
