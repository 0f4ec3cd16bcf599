import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'En direct',
  updatedAgo: { other: 'Actualisée il y a # min' },
  stale: (when) => `Ancienne – ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'Heure inconnue',
  away: (distance) => `À ${distance}`,
  noneNearby: 'Aucune webcam à proximité',
  unavailable: 'Impossible de charger la webcam',
  pictureOf: (title) => `Image de la webcam\u00a0: ${title}`,
  addWebcam: 'Ajouter une webcam',
  timelapse: 'Accéléré',
  noFrames: 'Cette webcam n’a pas d’images récentes',
  play: 'Lecture',
  pause: 'Pause',
  scrubber: 'Heure de l’image',
};
