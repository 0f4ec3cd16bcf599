import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { FALLS } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: '¡Hola! ¿Qué quieres saber del tiempo?',
  thanks: '¡De nada!',
  farewell: '¡Hasta pronto!',
  agreement: '¿Algo más sobre el tiempo?',
  help:
    'Pregúntame por la lluvia, la temperatura, el viento, el sol, la calidad del aire o los avisos, aquí o en ' +
    'cualquier ciudad, para los próximos 7 días. También te digo qué ponerte y cuándo es mejor salir.',
  declined: 'Lo siento, solo puedo ayudarte con el tiempo.',
  lacking:
    'Lo siento, no tengo ese dato. Puedo hablarte de lluvia, temperatura, viento, sol, calidad del aire y avisos.',
  complaint: 'Lo siento. Los pronósticos pueden fallar, y yo también: prueba a preguntarlo de otra forma.',
  accuracy: 'Es más fiable para los próximos dos o tres días.',
  someSun: 'Algo de sol.',
  noSun: 'Poco o nada de sol.',
  overLand: 'Solo tengo datos del viento en tierra, no del oleaje.',
  noSnowDepth: 'No sé cuánta nieve hay en las pistas.',
  noHail: 'No se espera granizo.',
  maybeHail: 'No se descarta granizo.',
  warningsNotCovered: 'No recibo los avisos oficiales de este lugar, así que consulta su servicio meteorológico.',
  pollenNotCovered: 'No tengo pronóstico de polen para este lugar.',
  warningsUnavailable: 'Ahora mismo no puedo consultar los avisos oficiales.',
  airUnavailable: 'Ahora mismo no puedo obtener datos del aire ni del polen.',
  forecastUnavailable: 'No consigo un pronóstico actual para ese lugar. Inténtalo de nuevo en un momento.',
  nearestTown: 'Es la localidad más cercana que tengo.',
  townsOnly:
    'Tengo pronósticos de localidades, pero no de montañas ni de zonas amplias. Prueba con una localidad cercana.',
  placeOffline: 'Sin conexión solo puedo responder sobre tus lugares guardados.',
  dry: 'Sin lluvia.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `El pronóstico solo cubre 7 días, desde ahora hasta el ${last}.`,
  partly: ({ last }) => `No veo más allá: el pronóstico solo cubre 7 días, hasta el ${last}.`,
  missing: ({ when }) => `El pronóstico no incluye ese dato ${when}.`,
  unknownPlace: ({ name }) => `No tengo pronóstico para «${name}». Prueba con una ciudad cercana más grande.`,
  source: ({ name, updated }) => `Me baso en el pronóstico${maybe` de ${name}`}, actualizado ${updated}.`,
  otherLanguage: ({ languages }) => `Lo siento, no te he entendido. Respondo sobre el tiempo en ${languages}.`,
  offline: ({ when }) => `No hay conexión, así que uso el pronóstico guardado ${when}.`,
  summaryTitle: ({ weekday, place }) => `${weekday} en ${place}`,
  summaryWarning: ({ kinds }) => `${kinds}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${FALLS[what]} ${isLikely ? 'probable' : 'posible'}${maybe` ${hours}`}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `Viento de fuerza ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: '¿Y mañana?',
  andWeekend: '¿Y el fin de semana?',
  andWind: '¿Y el viento?',
  rain: '¿Va a llover?',
  temperature: '¿Qué temperatura hará?',
  clothes: '¿Qué me pongo?',
  sunscreen: '¿Necesito protector solar?',
  rainStops: '¿Cuándo deja de llover?',
  umbrellaToday: '¿Necesito paraguas hoy?',
  weatherTomorrow: '¿Qué tiempo hará mañana?',
  weatherWeekend: '¿Qué tiempo hará el fin de semana?',
  frostTonight: '¿Va a helar esta noche?',
  windToday: '¿Hace mucho viento hoy?',
  bestDayOut: '¿Cuál es el mejor día para pasear?',
  warnings: '¿Hay avisos meteorológicos?',
};
