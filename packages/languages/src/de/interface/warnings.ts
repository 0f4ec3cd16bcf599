import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Amtliche Warnungen',
  dateAndTime: (date, time) => `${date}, ${time}`,
  until: (end) => `Bis ${end}`,
  from: (start) => `Ab ${start}`,
  untilFurtherNotice: 'Bis auf Weiteres',
  more: (count) => `${count} weitere`,
  severities: { minor: 'Gering', moderate: 'Markant', severe: 'Schwer', extreme: 'Extrem' },
  whatToDo: 'Was zu tun ist',
  issuedBy: (issuer) => `Herausgeber: ${issuer}`,
  original: 'Warnung im Original öffnen',
  none: 'Es gelten keine amtlichen Warnungen.',
  notCovered: 'Amtliche Warnungen sind hier nicht verfügbar. Informiere dich beim örtlichen Wetterdienst.',
  missing: 'Amtliche Warnungen ließen sich nicht abrufen.',
  checking: 'Amtliche Warnungen werden abgerufen …',
  checkAgain: 'Erneut prüfen',
};
