import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'En directo',
  updatedAgo: { other: 'Actualizada hace # min' },
  stale: (when) => `Desactualizada – ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'Hora desconocida',
  away: (distance) => `A ${distance}`,
  noneNearby: 'No hay ninguna webcam cerca',
  unavailable: 'No se pudo cargar la webcam',
  pictureOf: (title) => `Imagen de la webcam: ${title}`,
  addWebcam: 'Añadir una webcam',
  timelapse: 'Cámara rápida',
  noFrames: 'Esta webcam no tiene imágenes recientes',
  play: 'Reproducir',
  pause: 'Pausar',
  scrubber: 'Hora de la imagen',
};
