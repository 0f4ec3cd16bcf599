import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { inTown } from '../grammar';
import { FALLS } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: 'Bonjour\u00a0! Que voulez-vous savoir sur la météo\u00a0?',
  thanks: 'Avec plaisir\u00a0!',
  farewell: 'À bientôt\u00a0!',
  agreement: 'Une autre question sur la météo\u00a0?',
  help:
    'Je suis un assistant météo. Interrogez-moi sur la pluie, la température, le vent, le soleil, ' +
    'la qualité de l’air ou les alertes, ici ou dans toute autre ville, jusqu’à 7 jours à l’avance. ' +
    'Je peux aussi vous dire comment vous habiller et quand sortir.',
  declined: 'Désolé, je ne réponds qu’aux questions sur la météo.',
  lacking:
    'Désolé, je n’ai pas cette information. Je peux vous renseigner sur la pluie, la température, le vent, ' +
    'le soleil, la qualité de l’air et les alertes.',
  complaint: 'Désolé. Les prévisions peuvent se tromper, et moi aussi. Essayez de reformuler.',
  accuracy: 'Elles sont surtout fiables à deux ou trois jours.',
  someSun: 'Un peu de soleil.',
  noSun: 'Peu ou pas de soleil.',
  overLand: 'Je ne connais que le vent à terre, pas l’état de la mer.',
  noSnowDepth: 'Je ne connais pas l’enneigement des pistes.',
  noHail: 'La grêle est peu probable.',
  maybeHail: 'La grêle n’est pas exclue.',
  warningsNotCovered: 'Je ne reçois pas les alertes officielles pour ce lieu. Consultez le service météo local.',
  pollenNotCovered: 'Je n’ai pas de prévisions de pollen pour ce lieu.',
  warningsUnavailable: 'Je ne peux pas vérifier les alertes officielles pour le moment.',
  airUnavailable: 'Je n’ai pas accès à la qualité de l’air ni aux pollens pour le moment.',
  forecastUnavailable: 'Je n’arrive pas à obtenir de prévisions à jour pour ce lieu. Réessayez dans un instant.',
  nearestTown: 'C’est la ville la plus proche que je connaisse.',
  townsOnly:
    'J’ai des prévisions pour les villes, mais pas pour les montagnes ni les grandes régions. ' +
    'Essayez une ville proche.',
  placeOffline: 'Hors ligne, je ne peux répondre que pour vos lieux favoris.',
  dry: 'Temps sec.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `Les prévisions ne couvrent que 7 jours, d’aujourd’hui au ${last}.`,
  partly: ({ last }) => `Je ne vois pas plus loin\u00a0: les prévisions ne couvrent que 7 jours, jusqu’au ${last}.`,
  missing: ({ when }) => `Les prévisions ne donnent pas cette information ${when}.`,
  unknownPlace: ({ name }) =>
    `Je ne connais pas de lieu nommé «\u00a0${name}\u00a0». Essayez une ville voisine plus grande.`,
  source: ({ name, updated }) =>
    `Je m’appuie sur les prévisions${maybe` fournies par ${name},`} mises à jour ${updated}.`,
  otherLanguage: ({ languages }) => `Désolé, je n’ai pas compris. Je parle météo dans ces langues\u00a0: ${languages}.`,
  offline: ({ when }) => `Vous êtes hors ligne, j’utilise donc les prévisions enregistrées ${when}.`,
  summaryTitle: ({ weekday, place }) => `${weekday} ${inTown(place)}`,
  summaryWarning: ({ kinds }) => `${kinds}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${FALLS[what]} ${isLikely ? 'probable' : 'possible'}${maybe` ${hours}`}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `Vent de force ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'Et demain\u00a0?',
  andWeekend: 'Et ce week-end\u00a0?',
  andWind: 'Et le vent\u00a0?',
  rain: 'Va-t-il pleuvoir\u00a0?',
  temperature: 'Quelle est la température\u00a0?',
  clothes: 'Comment m’habiller\u00a0?',
  sunscreen: 'Faut-il de la crème solaire\u00a0?',
  rainStops: 'Quand la pluie va-t-elle cesser\u00a0?',
  umbrellaToday: 'Faut-il un parapluie aujourd’hui\u00a0?',
  weatherTomorrow: 'Quel temps fera-t-il demain\u00a0?',
  weatherWeekend: 'Quel temps pour ce week-end\u00a0?',
  frostTonight: 'Va-t-il geler cette nuit\u00a0?',
  windToday: 'Y a-t-il du vent aujourd’hui\u00a0?',
  bestDayOut: 'Quel est le meilleur jour pour une balade\u00a0?',
  warnings: 'Y a-t-il des alertes météo\u00a0?',
};
