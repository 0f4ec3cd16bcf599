import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'Mitteilungen',
  off: 'Aus',
  kinds: { today: 'Bericht für heute', tomorrow: 'Bericht für morgen' },
  kindHints: { today: 'Das Wetter für diesen Tag', tomorrow: 'Das Wetter für den nächsten Tag' },
  time: 'Uhrzeit',
  days: 'Tage',
  preview: 'Vorschau',
  noPreview: 'Gerade ist keine Vorschau verfügbar.',
  next: (weekday, time, zone) => `Nächster Bericht: ${weekday}, ${time} (${zone})`,
  sendNow: 'Jetzt senden',
  sent: 'Der Bericht ist unterwegs',
  sentTooOften: 'Mehr geht in dieser Stunde nicht. Versuch es später wieder.',

  sendBy: 'Senden per',
  channels: { push: 'Push', email: 'E-Mail', both: 'Beides' },
  signInForEmail: 'Anmelden, um E-Mail zu nutzen',
  emailNotServed: 'Dieser Server sendet keine E-Mails.',
  bounced: 'E-Mails sind ausgeschaltet',
  bouncedReason: 'Eine E-Mail an deine Adresse war unzustellbar.',
  resumeEmail: 'Wieder einschalten',

  pushHere: 'Dieses Gerät erhält die Mitteilung',
  noPushHere: 'Dieses Gerät erhält keine Mitteilung',
  pushObstacles: {
    unasked: 'Dafür ist erst deine Erlaubnis nötig.',
    denied: 'Mitteilungen sind in den Geräteeinstellungen blockiert.',
    unsupported: 'Dieser Browser unterstützt kein Push. Füge die App auf dem iPhone zuerst zum Home-Bildschirm hinzu.',
    notServed: 'Dieser Server sendet kein Push an solche Geräte.',
    noToken: 'Der Push-Dienst war nicht erreichbar.',
    noGoogle: 'Die für Push nötigen Google Play-Dienste waren nicht erreichbar.',
  },
  offerPush: 'Deinen täglichen Bericht auch auf diesem Gerät erhalten?',
  allow: 'Mitteilungen erlauben',
  useEmail: 'E-Mail nutzen',

  place: 'Ort',
  placeClock: 'Es gilt die dortige Ortszeit.',
  language: 'Sprache des Berichts',

  save: 'Speichern',
  saved: 'Gespeichert',
  savedHere: 'Gespeichert. Es gilt, sobald die App wieder online ist.',
  leftOff: 'Der Bericht bleibt aus, weil Push auf diesem Gerät nicht verfügbar ist.',
  unsaved: 'Deine Änderungen sind nicht gespeichert.',
  discard: 'Verwerfen',

  travel: {
    title: 'Unterwegs?',
    question: (town, here) => `Dein täglicher Bericht gilt für ${town}. Auf ${here} umstellen?`,
    move: 'Umstellen',
    pause: 'Pausieren',
    keep: 'So lassen',
    paused: 'Pausiert. In den Einstellungen schaltest du ihn wieder ein.',
  },
};
