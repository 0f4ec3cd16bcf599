import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Alertes officielles',
  dateAndTime: (date, time) => `${date} à ${time}`,
  until: (end) => `Fin\u00a0: ${end}`,
  from: (start) => `Début\u00a0: ${start}`,
  untilFurtherNotice: 'Jusqu’à nouvel ordre',
  more: (count) => `${count} de plus`,
  severities: { minor: 'Mineure', moderate: 'Modérée', severe: 'Grave', extreme: 'Extrême' },
  whatToDo: 'Conseils de sécurité',
  issuedBy: (issuer) => `Émise par ${issuer}`,
  original: 'Ouvrir l’alerte d’origine',
  none: 'Aucune alerte officielle en cours.',
  notCovered: 'Les alertes officielles ne sont pas disponibles ici. Consultez le service météo local.',
  missing: 'Impossible de vérifier les alertes officielles.',
  checking: 'Recherche d’alertes officielles…',
  checkAgain: 'Vérifier à nouveau',
};
