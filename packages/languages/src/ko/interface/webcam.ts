import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: '실시간',
  updatedAgo: { other: '#분 전 업데이트' },
  stale: (when) => `지난 화면 – ${when}`,
  dateAndTime: (date, time) => `${date} ${time}`,
  timeUnknown: '촬영 시간 모름',
  away: (distance) => `${distance} 거리`,
  noneNearby: '근처에 웹캠이 없습니다',
  unavailable: '웹캠을 불러오지 못했습니다',
  pictureOf: (title) => `웹캠 화면: ${title}`,
  addWebcam: '웹캠 등록',
  timelapse: '타임랩스',
  noFrames: '이 웹캠에는 최근 화면이 없습니다',
  play: '재생',
  pause: '일시 정지',
  scrubber: '촬영 시간',
};
