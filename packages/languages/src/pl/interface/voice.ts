import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: 'Zapytaj głosem',
  askHint: 'Słucha, aż zamilkniesz lub naciśniesz ponownie.',
  status: {
    starting: 'Chwileczkę…',
    held: 'Przesuń, by anulować',
    leaving: 'Puść, by anulować',
    free: 'Słucham…',
    transcribing: 'Rozpoznaję…',
  },
  listensIn: (language) => `Język mowy: ${language}`,
  read: 'Przeczytaj na głos',
  stopReading: 'Przerwij czytanie',
  checkSound: 'Nic nie słychać? Sprawdź głośność i tryb cichy.',
  allow: 'Zezwól',
  notices: {
    denied: 'Aby pytać głosem, zezwól w ustawieniach na mikrofon i rozpoznawanie mowy.',
    deniedInBrowser: 'Aby pytać głosem, zezwól tej stronie na użycie mikrofonu w ustawieniach przeglądarki.',
    noMicrophone: 'Nie udało się użyć mikrofonu. Sprawdź, czy jest podłączony i czy nie używa go inna aplikacja.',
    noRecogniser: 'To urządzenie nie rozpoznaje mowy w tym języku. Wpisz pytanie.',
    notRecognised: 'Nie udało się rozpoznać mowy. Sprawdź połączenie lub wpisz pytanie.',
    needsConsent:
      'W celu rozpoznania Twój głos może trafić do producenta urządzenia lub przeglądarki, np. Apple albo Google.',
    silence: 'Nie słychać żadnych słów. Spróbuj mówić bliżej mikrofonu.',
    noVoice: 'To urządzenie nie ma głosu w tym języku, więc odpowiedź jest tylko tekstowa.',
    notSpoken: 'Nie udało się przeczytać odpowiedzi na głos.',
  },
  spokenReplies: 'Odpowiedzi głosowe',
  spokenRepliesHint: 'Czytaj odpowiedź na głos, gdy pytam głosem',
  onlineRecognition: 'Rozpoznawanie mowy online',
};
