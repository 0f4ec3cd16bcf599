import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Temperatura',
  rain: 'Pioggia',
  wind: 'Vento',
  open: 'Vedi le previsioni orarie',
  credit: (source) => `Dati meteo: ${source}`,
  change: 'Modifica i tuoi riepiloghi',
  unsubscribe: 'Annulla l’iscrizione',
  confirmStop: 'Vuoi interrompere le email del meteo?',
  stopped: 'Non riceverai più riepiloghi via email.',
  brokenLink: 'Questo link è incompleto. Puoi disattivare le email anche dall’app.',
};
