import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'Canlı',
  updatedAgo: { other: '# dk önce güncellendi' },
  stale: (when) => `Güncel değil – ${when}`,
  dateAndTime: (date, time) => `${date} ${time}`,
  timeUnknown: 'Saati bilinmiyor',
  away: (distance) => `${distance} uzakta`,
  noneNearby: 'Yakında kamera yok',
  unavailable: 'Kamera yüklenemedi',
  pictureOf: (title) => `Kamera görüntüsü: ${title}`,
  addWebcam: 'Kamera ekle',
  timelapse: 'Hızlı çekim',
  noFrames: 'Bu kameranın yeni görüntüsü yok',
  play: 'Oynat',
  pause: 'Duraklat',
  scrubber: 'Görüntünün saati',
};
