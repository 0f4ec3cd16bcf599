import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'Meldingen',
  off: 'Uit',
  kinds: { today: 'Weerbericht vandaag', tomorrow: 'Weerbericht morgen' },
  kindHints: { today: 'Het weer voor de dag zelf', tomorrow: 'Het weer voor de volgende dag' },
  time: 'Tijd',
  days: 'Dagen',
  preview: 'Voorbeeld',
  noPreview: 'Er is nu geen voorbeeld beschikbaar.',
  next: (weekday, time, zone) => `Volgende: ${weekday.toLowerCase()} ${time} (${zone})`,
  sendNow: 'Nu versturen',
  sent: 'Het bericht is onderweg',
  sentTooOften: 'Meer kan dit uur niet. Probeer het later opnieuw.',

  sendBy: 'Versturen via',
  channels: { push: 'Push', email: 'E-mail', both: 'Beide' },
  signInForEmail: 'Log in voor e-mail',
  emailNotServed: 'Deze server verstuurt geen e-mail.',
  bounced: 'E-mail staat uit',
  bouncedReason: 'Een e-mail aan je adres kon niet worden bezorgd.',
  resumeEmail: 'Opnieuw aanzetten',

  pushHere: 'Dit apparaat krijgt de melding',
  noPushHere: 'Dit apparaat krijgt de melding niet',
  pushObstacles: {
    unasked: 'Daarvoor is eerst je toestemming nodig.',
    denied: 'Meldingen zijn geblokkeerd in de instellingen.',
    unsupported: 'Deze browser kent geen pushmeldingen. Zet de app op een iPhone eerst op het beginscherm.',
    notServed: 'Deze server stuurt geen pushmeldingen naar dit soort apparaten.',
    noToken: 'De pushdienst was niet bereikbaar.',
    noGoogle: 'De Google Play-services die push nodig heeft, waren niet bereikbaar.',
  },
  offerPush: 'Je dagelijkse weerbericht ook op dit apparaat ontvangen?',
  allow: 'Meldingen toestaan',
  useEmail: 'E-mail gebruiken',

  place: 'Plaats',
  placeClock: 'De lokale tijd van deze plaats geldt.',
  language: 'Taal van het bericht',

  save: 'Bewaren',
  saved: 'Bewaard',
  savedHere: 'Bewaard. Het gaat in zodra de app verbinding heeft.',
  leftOff: 'Het weerbericht blijft uit, omdat push op dit apparaat niet beschikbaar is.',
  unsaved: 'Je wijzigingen zijn niet bewaard.',
  discard: 'Niet bewaren',

  travel: {
    title: 'Op reis?',
    question: (town, here) => `Je dagelijkse weerbericht is voor ${town}. Omzetten naar ${here}?`,
    move: 'Omzetten',
    pause: 'Pauzeren',
    keep: 'Zo laten',
    paused: 'Gepauzeerd. Zet het opnieuw aan in Instellingen.',
  },
};
