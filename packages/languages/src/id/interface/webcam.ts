import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'Terkini',
  updatedAgo: { other: 'Diperbarui # mnt lalu' },
  stale: (when) => `Gambar lama – ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'Waktu tidak diketahui',
  away: (distance) => `Berjarak ${distance}`,
  noneNearby: 'Tidak ada webcam di sekitar',
  unavailable: 'Webcam tidak bisa dimuat',
  pictureOf: (title) => `Gambar webcam: ${title}`,
  addWebcam: 'Tambah webcam',
  timelapse: 'Selang waktu',
  noFrames: 'Webcam ini tidak punya gambar terbaru',
  play: 'Putar',
  pause: 'Jeda',
  scrubber: 'Waktu gambar',
};
