import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Oficjalne ostrzeżenia',
  dateAndTime: (date, time) => `${date}, ${time}`,
  until: (end) => `Do ${end}`,
  from: (start) => `Od ${start}`,
  untilFurtherNotice: 'Do odwołania',
  more: (count) => `Jeszcze ${count}`,
  severities: { minor: 'Niewielkie', moderate: 'Umiarkowane', severe: 'Poważne', extreme: 'Ekstremalne' },
  whatToDo: 'Co robić',
  issuedBy: (issuer) => `Źródło: ${issuer}`,
  original: 'Otwórz oryginalne ostrzeżenie',
  none: 'Nie obowiązują żadne oficjalne ostrzeżenia.',
  notCovered: 'Oficjalne ostrzeżenia są tu niedostępne. Sprawdź je w lokalnej służbie meteorologicznej.',
  missing: 'Nie udało się sprawdzić oficjalnych ostrzeżeń.',
  checking: 'Sprawdzanie ostrzeżeń…',
  checkAgain: 'Sprawdź ponownie',
};
