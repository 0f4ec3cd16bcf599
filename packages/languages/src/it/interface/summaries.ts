import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'Notifiche',
  off: 'Disattivate',
  kinds: { today: 'Riepilogo di oggi', tomorrow: 'Riepilogo di domani' },
  kindHints: { today: 'Il meteo della giornata che inizia', tomorrow: 'Il meteo del giorno dopo' },
  time: 'Orario',
  days: 'Giorni',
  preview: 'Anteprima',
  noPreview: 'Anteprima non disponibile al momento.',
  next: (weekday, time, zone) => `Prossimo: ${weekday.toLowerCase()}, ${time} (${zone})`,
  sendNow: 'Inviane uno ora',
  sent: 'È in arrivo',
  sentTooOften: 'Limite raggiunto per quest’ora. Riprova più tardi.',

  sendBy: 'Invia tramite',
  channels: { push: 'Notifica', email: 'Email', both: 'Entrambe' },
  signInForEmail: 'Accedi per usare l’email',
  emailNotServed: 'Questo server non invia email.',
  bounced: 'Le email sono disattivate',
  bouncedReason: 'Un messaggio al tuo indirizzo non è stato recapitato.',
  resumeEmail: 'Riattivale',

  pushHere: 'Questo dispositivo riceve la notifica',
  noPushHere: 'Questo dispositivo non riceverà la notifica',
  pushObstacles: {
    unasked: 'Prima serve il tuo permesso.',
    denied: 'Le notifiche sono bloccate nelle sue impostazioni.',
    unsupported: 'Questo browser non supporta le notifiche. Su iPhone, aggiungi prima l’app alla schermata Home.',
    notServed: 'Questo server non invia notifiche a questo tipo di dispositivo.',
    noToken: 'Non è riuscito a contattare il suo servizio di notifiche.',
    noGoogle: 'Non è riuscito a contattare Google Play Services, necessario per le notifiche.',
  },
  offerPush: 'Vuoi il riepilogo anche su questo dispositivo?',
  allow: 'Consenti notifiche',
  useEmail: 'Usa l’email',

  place: 'Località',
  placeClock: 'Gli orari sono quelli di questa località.',
  language: 'Lingua del riepilogo',

  save: 'Salva',
  saved: 'Salvato',
  savedHere: 'Salvato. Avrà effetto appena l’app potrà connettersi.',
  leftOff: 'Il riepilogo resta disattivato, perché questo dispositivo non può ricevere notifiche.',
  unsaved: 'Le modifiche non sono salvate.',
  discard: 'Non salvare',

  travel: {
    title: 'In viaggio?',
    question: (town, here) => `Il tuo riepilogo giornaliero è per ${town}. Vuoi riceverlo per ${here}?`,
    move: 'Cambia',
    pause: 'Sospendi',
    keep: 'Mantieni',
    paused: 'Sospeso. Puoi riattivarlo nelle Impostazioni.',
  },
};
