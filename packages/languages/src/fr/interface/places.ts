import type { PlacesPhrases } from '../../en/interface/places';
import { ofTown } from '../grammar';

export const places: PlacesPhrases = {
  welcome: 'La météo là où vous êtes',
  whyLocation: 'Autorisez la position exacte pour obtenir vos prévisions et la webcam la plus proche.',
  locationPrivacy:
    'Votre position est arrondie à environ un kilomètre avant de quitter cet appareil, et n’est jamais associée à votre identité.',
  choose: 'Choisir un lieu',
  title: 'Lieux',
  search: 'Rechercher un lieu',
  clear: 'Effacer la recherche',
  searchFailed: 'Recherche impossible',
  notFound: 'Aucun lieu trouvé',
  notFoundHint: 'Vérifiez l’orthographe ou essayez une ville voisine plus grande.',
  useMyLocation: 'Utiliser ma position',
  locating: 'Localisation en cours…',
  near: (name) => `Près ${ofTown(name)}`,
  approximate: 'Votre position est approximative. Les prévisions et la webcam peuvent être moins précises.',
  locationProblems: {
    denied: 'L’accès à la position est désactivé. Autorisez-le dans les réglages ou recherchez un lieu.',
    unasked: 'Autorisez la localisation pour voir la météo là où vous êtes.',
    lost: 'Position introuvable. Vérifiez que la localisation est activée ou recherchez un lieu.',
  },
  saved: 'Favoris',
  recent: 'Récents',
  noneSaved: 'Aucun lieu favori pour l’instant',
  noneSavedHint: 'Touchez l’étoile d’un lieu pour garder sa météo ici, même hors ligne.',
  listFull: 'Votre liste est pleine. Retirez un lieu pour en ajouter un autre.',
  edit: 'Modifier',
  done: 'Terminé',
  save: (name) => `Ajouter ${name} aux favoris`,
  remove: (name) => `Retirer ${name}`,
  moveUp: (name) => `Monter ${name}`,
  moveDown: (name) => `Descendre ${name}`,
  share: (name) => `Partager ${name}`,
  removed: (name) => `Lieu retiré\u00a0: ${name}`,
  linkCopied: 'Lien copié',
};
