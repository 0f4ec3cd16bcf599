import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Officiële waarschuwingen',
  dateAndTime: (date, time) => `${date}, ${time}`,
  until: (end) => `Tot ${end}`,
  from: (start) => `Vanaf ${start}`,
  untilFurtherNotice: 'Tot nader bericht',
  more: (count) => `Nog ${count}`,
  severities: { minor: 'Licht', moderate: 'Matig', severe: 'Ernstig', extreme: 'Extreem' },
  whatToDo: 'Wat kun je doen?',
  issuedBy: (issuer) => `Uitgegeven door ${issuer}`,
  original: 'Originele waarschuwing openen',
  none: 'Er gelden geen officiële waarschuwingen.',
  notCovered: 'Officiële waarschuwingen zijn hier niet beschikbaar. Raadpleeg de lokale weerdienst.',
  missing: 'Officiële waarschuwingen konden niet worden opgehaald.',
  checking: 'Officiële waarschuwingen ophalen…',
  checkAgain: 'Opnieuw ophalen',
};
