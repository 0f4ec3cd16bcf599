import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Température',
  rain: 'Pluie',
  wind: 'Vent',
  open: 'Voir les prévisions heure par heure',
  credit: (source) => `Données météo\u00a0: ${source}`,
  change: 'Modifier vos bulletins',
  unsubscribe: 'Se désabonner',
  confirmStop: 'Ne plus recevoir la météo par e-mail\u00a0?',
  stopped: 'Vous ne recevrez plus de bulletins par e-mail.',
  brokenLink: 'Ce lien est incomplet. Vous pouvez aussi désactiver les e-mails dans l’application.',
};
