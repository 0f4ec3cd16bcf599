import type { PlacesPhrases } from '../../en/interface/places';
import { atTown } from '../grammar';

export const places: PlacesPhrases = {
  welcome: 'Il meteo dove sei',
  whyLocation: 'Consenti la posizione esatta per avere le tue previsioni e la webcam più vicina.',
  locationPrivacy:
    'La tua posizione viene arrotondata a circa un chilometro prima di lasciare il dispositivo e non è mai associata a te.',
  choose: 'Scegli una località',
  title: 'Località',
  search: 'Cerca una località',
  clear: 'Cancella la ricerca',
  searchFailed: 'Ricerca non riuscita',
  notFound: 'Nessuna località trovata',
  notFoundHint: 'Controlla il nome o prova con un centro vicino più grande.',
  useMyLocation: 'Usa la mia posizione',
  locating: 'Cerco la tua posizione…',
  near: (name) => `Vicino ${atTown(name)}`,
  approximate: 'La tua posizione è approssimativa, quindi previsioni e webcam possono essere meno precise.',
  locationProblems: {
    denied: 'L’accesso alla posizione è disattivato. Consentilo nelle impostazioni o cerca una località.',
    unasked: 'Consenti la posizione per vedere il meteo dove sei ora.',
    lost: 'Posizione non trovata. Controlla che la localizzazione sia attiva o cerca una località.',
  },
  saved: 'Salvate',
  recent: 'Recenti',
  noneSaved: 'Ancora nessuna località salvata',
  noneSavedHint: 'Tocca la stella accanto a una località per averne qui il meteo, anche offline.',
  listFull: 'L’elenco è pieno. Rimuovi una località per salvarne un’altra.',
  edit: 'Modifica',
  done: 'Fine',
  save: (name) => `Salva ${name}`,
  remove: (name) => `Rimuovi ${name}`,
  moveUp: (name) => `Sposta ${name} in alto`,
  moveDown: (name) => `Sposta ${name} in basso`,
  share: (name) => `Condividi ${name}`,
  removed: (name) => `Località rimossa: ${name}`,
  linkCopied: 'Link copiato',
};
