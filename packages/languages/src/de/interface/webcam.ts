import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'Live',
  updatedAgo: { other: 'Vor # Min. aktualisiert' },
  stale: (when) => `Veraltet – ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'Zeit unbekannt',
  away: (distance) => `${distance} entfernt`,
  noneNearby: 'Keine Webcam in der Nähe',
  unavailable: 'Die Webcam ließ sich nicht laden',
  pictureOf: (title) => `Webcam-Bild: ${title}`,
  addWebcam: 'Webcam hinzufügen',
  timelapse: 'Zeitraffer',
  noFrames: 'Diese Webcam hat keine aktuellen Bilder',
  play: 'Abspielen',
  pause: 'Anhalten',
  scrubber: 'Zeitpunkt der Aufnahme',
};
