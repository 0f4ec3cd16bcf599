import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'Powiadomienia',
  off: 'Wyłączone',
  kinds: { today: 'Podsumowanie na dziś', tomorrow: 'Podsumowanie na jutro' },
  kindHints: { today: 'Pogoda na nadchodzący dzień', tomorrow: 'Pogoda na następny dzień' },
  time: 'Godzina',
  days: 'Dni',
  preview: 'Podgląd',
  noPreview: 'Podgląd jest teraz niedostępny.',
  next: (weekday, time, zone) => `Następne: ${weekday.toLowerCase()}, ${time} (${zone})`,
  sendNow: 'Wyślij teraz',
  sent: 'Już w drodze',
  sentTooOften: 'Limit na tę godzinę został wyczerpany. Spróbuj później.',

  sendBy: 'Sposób wysyłki',
  channels: { push: 'Push', email: 'E-mail', both: 'Oba' },
  signInForEmail: 'Zaloguj się, aby dostawać e-maile',
  emailNotServed: 'Ten serwer nie wysyła e-maili.',
  bounced: 'E-maile są wyłączone',
  bouncedReason: 'Nie udało się dostarczyć wiadomości na Twój adres.',
  resumeEmail: 'Włącz ponownie',

  pushHere: 'To urządzenie dostaje powiadomienia',
  noPushHere: 'To urządzenie nie dostanie powiadomień',
  pushObstacles: {
    unasked: 'Najpierw potrzebna jest Twoja zgoda.',
    denied: 'Powiadomienia są zablokowane w ustawieniach urządzenia.',
    unsupported:
      'Ta przeglądarka nie obsługuje powiadomień push. Na iPhonie dodaj najpierw aplikację do ekranu początkowego.',
    notServed: 'Ten serwer nie wysyła powiadomień na takie urządzenia.',
    noToken: 'Nie udało się połączyć z usługą powiadomień.',
    noGoogle: 'Nie udało się połączyć z Usługami Google Play, których wymagają powiadomienia.',
  },
  offerPush: 'Wysyłać codzienne podsumowanie także na to urządzenie?',
  allow: 'Zezwól na powiadomienia',
  useEmail: 'Użyj e-maila',

  place: 'Miejsce',
  placeClock: 'Godziny według czasu lokalnego w tym miejscu.',
  language: 'Język podsumowania',

  save: 'Zapisz',
  saved: 'Zapisano',
  savedHere: 'Zapisano. Zmiany zadziałają, gdy wróci połączenie.',
  leftOff: 'Podsumowanie pozostaje wyłączone, bo powiadomienia są niedostępne na tym urządzeniu.',
  unsaved: 'Zmiany nie zostały zapisane.',
  discard: 'Odrzuć',

  travel: {
    title: 'W podróży?',
    question: (town, here) => `Podsumowanie dotyczy miejscowości ${town}. Zmienić ją na „${here}”?`,
    move: 'Zmień',
    pause: 'Wstrzymaj',
    keep: 'Zostaw',
    paused: 'Wstrzymano. Włączysz je ponownie w Ustawieniach.',
  },
};
