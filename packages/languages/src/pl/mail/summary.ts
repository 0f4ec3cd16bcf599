import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Temperatura',
  rain: 'Opady',
  wind: 'Wiatr',
  open: 'Zobacz prognozę godzinową',
  credit: (source) => `Dane pogodowe: ${source}`,
  change: 'Zmień podsumowania',
  unsubscribe: 'Wypisz się',
  confirmStop: 'Wyłączyć codzienne e-maile z pogodą?',
  stopped: 'Nie będziesz już dostawać podsumowań e-mailem.',
  brokenLink: 'Ten link jest niepełny. E-maile możesz wyłączyć także w aplikacji.',
};
