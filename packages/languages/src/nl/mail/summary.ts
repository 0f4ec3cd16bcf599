import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Temperatuur',
  rain: 'Neerslag',
  wind: 'Wind',
  open: 'Bekijk de verwachting per uur',
  credit: (source) => `Weergegevens: ${source}`,
  change: 'Weerberichten aanpassen',
  unsubscribe: 'Afmelden',
  confirmStop: 'Stoppen met de dagelijkse weermails?',
  stopped: 'Je krijgt geen weerberichten meer per e-mail.',
  brokenLink: 'Deze link is onvolledig. Je kunt de e-mails ook uitzetten in de app.',
};
