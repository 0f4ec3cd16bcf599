import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'Meteo',
  back: 'Indietro',
  close: 'Chiudi',
  cancel: 'Annulla',
  retry: 'Riprova',
  undo: 'Annulla',
  loading: 'Caricamento',
  openSettings: 'Apri impostazioni',
  cannotShow: 'Impossibile mostrare il contenuto',
  failures: {
    offline: 'Nessuna connessione. Controlla la rete.',
    timeout: 'Il servizio ha impiegato troppo a rispondere.',
    unavailable: 'Il servizio non è disponibile al momento.',
    busy: 'Il servizio è occupato. Riprova tra poco.',
    refused: 'Qualcosa non ha funzionato. Riprova.',
  },
};
