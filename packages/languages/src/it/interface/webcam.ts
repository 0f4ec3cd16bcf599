import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'In diretta',
  updatedAgo: { other: 'Aggiornata # min fa' },
  stale: (when) => `Non aggiornata – ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'Ora sconosciuta',
  away: (distance) => `A ${distance}`,
  noneNearby: 'Nessuna webcam nei dintorni',
  unavailable: 'Impossibile caricare la webcam',
  pictureOf: (title) => `Immagine della webcam: ${title}`,
  addWebcam: 'Aggiungi una webcam',
  timelapse: 'Time-lapse',
  noFrames: 'Questa webcam non ha immagini recenti',
  play: 'Riproduci',
  pause: 'Pausa',
  scrubber: 'Ora dell’immagine',
};
