import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'Pogoda',
  back: 'Wstecz',
  close: 'Zamknij',
  cancel: 'Anuluj',
  retry: 'Spróbuj ponownie',
  undo: 'Cofnij',
  loading: 'Wczytywanie',
  openSettings: 'Otwórz ustawienia',
  cannotShow: 'Nie udało się tego wyświetlić',
  failures: {
    offline: 'Brak połączenia. Sprawdź sieć.',
    timeout: 'Usługa nie odpowiedziała na czas.',
    unavailable: 'Usługa jest teraz niedostępna.',
    busy: 'Usługa jest przeciążona. Spróbuj za chwilę.',
    refused: 'Nie udało się. Spróbuj ponownie.',
  },
};
