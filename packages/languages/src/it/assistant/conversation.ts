import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { atTown } from '../grammar';
import { FALLS } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: 'Ciao! Che cosa vuoi sapere sul meteo?',
  thanks: 'Figurati!',
  farewell: 'A presto!',
  agreement: 'Vuoi sapere altro sul meteo?',
  help:
    'Chiedimi di pioggia, temperatura, vento, sole, qualità dell’aria o allerte, qui o in qualsiasi città, ' +
    'fino a 7 giorni. Posso anche dirti come vestirti e quando conviene uscire.',
  declined: 'Mi dispiace, posso aiutarti solo con il meteo.',
  lacking:
    'Mi dispiace, non ho questo dato. ' +
    'Posso parlarti di pioggia, temperatura, vento, sole, qualità dell’aria e allerte.',
  complaint: 'Mi dispiace. Le previsioni possono sbagliare, e anch’io: prova a chiederlo in un altro modo.',
  accuracy: 'Sono più affidabili per i prossimi due o tre giorni.',
  someSun: 'Un po’ di sole.',
  noSun: 'Poco o niente sole.',
  overLand: 'Conosco solo il vento a terra, non il moto ondoso.',
  noSnowDepth: 'Non so quanta neve ci sia sulle piste.',
  noHail: 'La grandine è improbabile.',
  maybeHail: 'Non si esclude la grandine.',
  warningsNotCovered: 'Non ricevo le allerte ufficiali per questa località: consulta il servizio meteo locale.',
  pollenNotCovered: 'Non ho previsioni dei pollini per questa località.',
  warningsUnavailable: 'Al momento non riesco a controllare le allerte ufficiali.',
  airUnavailable: 'Al momento non riesco ad avere i dati su aria e pollini.',
  forecastUnavailable: 'Non riesco ad avere previsioni aggiornate per quella località. Riprova tra poco.',
  nearestTown: 'È la località più vicina che conosco.',
  townsOnly: 'Ho le previsioni per i centri abitati, ma non per montagne o zone estese. Prova con una località vicina.',
  placeOffline: 'Senza connessione posso rispondere solo per le località salvate.',
  dry: 'Niente pioggia.',
};

/** "Otto" and "undici" start with a vowel: "fino all’8 maggio". */
const untilDate = (date: string) => `fino ${/^(8|11) /.test(date) ? 'all’' : 'al '}${date}`;

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `Le previsioni coprono solo 7 giorni, da adesso ${untilDate(last)}.`,
  partly: ({ last }) => `Oltre non arrivo: le previsioni coprono solo 7 giorni, ${untilDate(last)}.`,
  missing: ({ when }) => `Le previsioni non riportano questo dato ${when}.`,
  unknownPlace: ({ name }) => `Non ho previsioni per «${name}». Prova con il nome di una città vicina.`,
  source: ({ name, updated }) => `Mi baso sulle previsioni${maybe` di ${name},`} aggiornate ${updated}.`,
  otherLanguage: ({ languages }) => `Scusa, non ho capito. Rispondo sul meteo in queste lingue: ${languages}.`,
  offline: ({ when }) => `Non c’è connessione, quindi uso le previsioni salvate ${when}.`,
  summaryTitle: ({ weekday, place }) => `${weekday} ${atTown(place)}`,
  summaryWarning: ({ kinds }) => `${kinds}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${FALLS[what]} ${isLikely ? 'probabile' : 'possibile'}${maybe` ${hours}`}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `Vento forza ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'E domani?',
  andWeekend: 'E nel fine settimana?',
  andWind: 'E il vento?',
  rain: 'Pioverà?',
  temperature: 'Quanti gradi ci sono?',
  clothes: 'Come mi vesto?',
  sunscreen: 'Serve la crema solare?',
  rainStops: 'Quando smette di piovere?',
  umbrellaToday: 'Oggi serve l’ombrello?',
  weatherTomorrow: 'Che tempo farà domani?',
  weatherWeekend: 'Che tempo farà nel fine settimana?',
  frostTonight: 'Stanotte gelerà?',
  windToday: 'C’è molto vento oggi?',
  bestDayOut: 'Qual è il giorno migliore per una passeggiata?',
  warnings: 'Ci sono allerte meteo?',
};
