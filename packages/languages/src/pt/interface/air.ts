import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Qualidade do ar',
  scales: { european: 'Índice europeu', us: 'Índice dos EUA' },
  pollen: 'Pólen nas próximas 24 horas',
  missing: 'A qualidade do ar está indisponível no momento.',
};
