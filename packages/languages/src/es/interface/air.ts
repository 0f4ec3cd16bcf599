import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Calidad del aire',
  scales: { european: 'Índice europeo', us: 'Índice de EE. UU.' },
  pollen: 'Polen en las próximas 24 horas',
  missing: 'La calidad del aire no está disponible ahora.',
};
