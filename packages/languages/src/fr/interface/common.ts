import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'Météo',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  retry: 'Réessayer',
  undo: 'Annuler',
  loading: 'Chargement',
  openSettings: 'Ouvrir les réglages',
  cannotShow: 'Affichage impossible',
  failures: {
    offline: 'Pas de connexion. Vérifiez votre réseau.',
    timeout: 'Le service a mis trop de temps à répondre.',
    unavailable: 'Le service est indisponible pour le moment.',
    busy: 'Le service est saturé. Réessayez dans un instant.',
    refused: 'Cela n’a pas fonctionné. Veuillez réessayer.',
  },
};
