import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'Live',
  updatedAgo: { other: '# min geleden bijgewerkt' },
  stale: (when) => `Verouderd – ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'Tijd onbekend',
  away: (distance) => `Op ${distance}`,
  noneNearby: 'Geen webcam in de buurt',
  unavailable: 'De webcam kon niet worden geladen',
  pictureOf: (title) => `Webcambeeld: ${title}`,
  addWebcam: 'Webcam toevoegen',
  timelapse: 'Timelapse',
  noFrames: 'Deze webcam heeft geen recente beelden',
  play: 'Afspelen',
  pause: 'Pauzeren',
  scrubber: 'Tijdstip van het beeld',
};
