import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'Na żywo',
  updatedAgo: { other: 'Obraz sprzed # min' },
  stale: (when) => `Nieaktualny – ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'Czas nieznany',
  away: (distance) => `${distance} stąd`,
  noneNearby: 'Brak kamery w pobliżu',
  unavailable: 'Nie udało się wczytać obrazu z kamery',
  pictureOf: (title) => `Obraz z kamery: ${title}`,
  addWebcam: 'Dodaj kamerę',
  timelapse: 'Film poklatkowy',
  noFrames: 'Ta kamera nie ma aktualnych zdjęć',
  play: 'Odtwórz',
  pause: 'Wstrzymaj',
  scrubber: 'Godzina zdjęcia',
};
