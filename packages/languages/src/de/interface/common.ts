import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'Wetter',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  retry: 'Erneut versuchen',
  undo: 'Rückgängig',
  loading: 'Wird geladen',
  openSettings: 'Einstellungen öffnen',
  cannotShow: 'Das lässt sich nicht anzeigen',
  failures: {
    offline: 'Keine Verbindung. Prüfe dein Netz.',
    timeout: 'Der Dienst hat zu lange gebraucht.',
    unavailable: 'Der Dienst ist gerade nicht erreichbar.',
    busy: 'Der Dienst ist ausgelastet. Versuch es gleich wieder.',
    refused: 'Das hat nicht geklappt. Bitte versuch es noch einmal.',
  },
};
