import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Temperatur',
  rain: 'Niederschlag',
  wind: 'Wind',
  open: 'Stündliche Vorhersage ansehen',
  credit: (source) => `Wetterdaten: ${source}`,
  change: 'Wetterberichte ändern',
  unsubscribe: 'Abbestellen',
  confirmStop: 'Die täglichen Wetter-E-Mails abbestellen?',
  stopped: 'Du erhältst keine Wetterberichte mehr per E-Mail.',
  brokenLink: 'Dieser Link ist unvollständig. Du kannst die E-Mails auch in der App ausschalten.',
};
