import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Allerte ufficiali',
  dateAndTime: (date, time) => `${date}, ${time}`,
  until: (end) => `Fine: ${end}`,
  from: (start) => `Inizio: ${start}`,
  untilFurtherNotice: 'Fino a nuovo avviso',
  more: (count) => `${count} in più`,
  severities: { minor: 'Lieve', moderate: 'Moderata', severe: 'Grave', extreme: 'Estrema' },
  whatToDo: 'Cosa fare',
  issuedBy: (issuer) => `Emessa da ${issuer}`,
  original: 'Apri l’allerta originale',
  none: 'Nessuna allerta ufficiale in corso.',
  notCovered: 'Qui le allerte ufficiali non sono disponibili. Consulta il servizio meteo locale.',
  missing: 'Impossibile controllare le allerte ufficiali.',
  checking: 'Controllo le allerte ufficiali…',
  checkAgain: 'Ricontrolla',
};
