import type { AirPhrases } from '../../en/interface/air';

export const air: AirPhrases = {
  title: 'Qualità dell’aria',
  scales: { european: 'Indice europeo', us: 'Indice USA' },
  pollen: 'Pollini nelle prossime 24 ore',
  missing: 'La qualità dell’aria non è disponibile al momento.',
};
