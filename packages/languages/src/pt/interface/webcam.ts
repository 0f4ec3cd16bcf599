import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'Ao vivo',
  updatedAgo: { other: 'Atualizada há # min' },
  stale: (when) => `Desatualizada – ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'Horário desconhecido',
  away: (distance) => `A ${distance}`,
  noneNearby: 'Nenhuma webcam por perto',
  unavailable: 'Não foi possível carregar a webcam',
  pictureOf: (title) => `Imagem da webcam: ${title}`,
  addWebcam: 'Adicionar uma webcam',
  timelapse: 'Time-lapse',
  noFrames: 'Esta webcam não tem imagens recentes',
  play: 'Reproduzir',
  pause: 'Pausar',
  scrubber: 'Horário da imagem',
};
