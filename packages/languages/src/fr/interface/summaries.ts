import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'Notifications',
  off: 'Désactivées',
  kinds: { today: 'Bulletin du jour', tomorrow: 'Bulletin du lendemain' },
  kindHints: { today: 'La météo de la journée à venir', tomorrow: 'La météo du jour suivant' },
  time: 'Heure',
  days: 'Jours',
  preview: 'Aperçu',
  noPreview: 'Aucun aperçu pour le moment.',
  next: (weekday, time, zone) => `Prochain envoi\u00a0: ${weekday.toLowerCase()} à ${time} (${zone})`,
  sendNow: 'Envoyer maintenant',
  sent: 'Le bulletin est en route',
  sentTooOften: 'Limite atteinte pour cette heure. Réessayez plus tard.',

  sendBy: 'Envoyer par',
  channels: { push: 'Notification', email: 'E-mail', both: 'Les deux' },
  signInForEmail: 'Connectez-vous pour utiliser l’e-mail',
  emailNotServed: 'Ce serveur n’envoie pas d’e-mails.',
  bounced: 'Les e-mails sont désactivés',
  bouncedReason: 'Un message à votre adresse n’a pas pu être distribué.',
  resumeEmail: 'Les réactiver',

  pushHere: 'Cet appareil reçoit la notification',
  noPushHere: 'Cet appareil ne recevra pas la notification',
  pushObstacles: {
    unasked: 'Il lui faut d’abord votre autorisation.',
    denied: 'Les notifications sont bloquées dans ses réglages.',
    unsupported: 'Ce navigateur ne gère pas les notifications. Sur iPhone, ajoutez d’abord l’app à l’écran d’accueil.',
    notServed: 'Ce serveur n’envoie pas de notifications à ce type d’appareil.',
    noToken: 'Il n’a pas pu joindre son service de notifications.',
    noGoogle: 'Il n’a pas pu joindre les services Google Play, nécessaires aux notifications.',
  },
  offerPush: 'Recevoir aussi votre bulletin sur cet appareil\u00a0?',
  allow: 'Autoriser les notifications',
  useEmail: 'Utiliser l’e-mail',

  place: 'Lieu',
  placeClock: 'Les heures sont celles de ce lieu.',
  language: 'Langue du bulletin',

  save: 'Enregistrer',
  saved: 'Enregistré',
  savedHere: 'Enregistré. Ce sera appliqué dès que l’app pourra se connecter.',
  leftOff: 'Le bulletin reste désactivé, car cet appareil ne peut pas recevoir de notifications.',
  unsaved: 'Vos modifications ne sont pas enregistrées.',
  discard: 'Abandonner',

  travel: {
    title: 'En voyage\u00a0?',
    question: (town, here) => `Votre bulletin quotidien concerne ${town}. Choisir plutôt ${here}\u00a0?`,
    move: 'Changer',
    pause: 'Suspendre',
    keep: 'Garder',
    paused: 'Bulletin suspendu. Réactivez-le dans les réglages.',
  },
};
