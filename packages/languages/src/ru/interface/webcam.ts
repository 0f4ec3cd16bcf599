import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'Сейчас',
  updatedAgo: { other: 'Обновлено # мин назад' },
  stale: (when) => `Устарело — ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'Время неизвестно',
  away: (distance) => `${distance} отсюда`,
  noneNearby: 'Рядом нет веб-камер',
  unavailable: 'Не удалось загрузить снимок с веб-камеры',
  pictureOf: (title) => `Снимок с веб-камеры: ${title}`,
  addWebcam: 'Добавить веб-камеру',
  timelapse: 'Таймлапс',
  noFrames: 'У этой веб-камеры нет свежих снимков',
  play: 'Воспроизвести',
  pause: 'Пауза',
  scrubber: 'Время снимка',
};
