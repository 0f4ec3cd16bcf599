import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'Weer',
  back: 'Terug',
  close: 'Sluiten',
  cancel: 'Annuleren',
  retry: 'Opnieuw proberen',
  undo: 'Herstellen',
  loading: 'Laden',
  openSettings: 'Instellingen openen',
  cannotShow: 'Dit kan niet worden getoond',
  failures: {
    offline: 'Geen verbinding. Controleer je netwerk.',
    timeout: 'De dienst deed er te lang over.',
    unavailable: 'De dienst is nu niet bereikbaar.',
    busy: 'Het is druk bij de dienst. Probeer het zo weer.',
    refused: 'Dat is niet gelukt. Probeer het opnieuw.',
  },
};
