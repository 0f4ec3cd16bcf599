import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

const NOTES: Record<Note, string> = {
  greeting: 'Hallo! Wat wil je weten over het weer?',
  thanks: 'Graag gedaan!',
  farewell: 'Tot ziens!',
  agreement: 'Wil je nog iets weten over het weer?',
  help: 'Vraag me naar regen, temperatuur, wind, zon, luchtkwaliteit of waarschuwingen, hier of ergens anders, tot 7 dagen vooruit. Ik kan ook zeggen wat je het best aantrekt en wanneer je het best naar buiten gaat.',
  declined: 'Sorry, ik kan alleen helpen met het weer.',
  lacking:
    'Sorry, daar heb ik geen gegevens over. Wel over regen, temperatuur, wind, zon, luchtkwaliteit en waarschuwingen.',
  complaint: 'Dat spijt me. Een verwachting kan ernaast zitten, en ik ook. Vraag het gerust op een andere manier.',
  accuracy: 'Die is het betrouwbaarst voor de eerste twee of drie dagen.',
  someSun: 'Af en toe zon.',
  noSun: 'Weinig of geen zon.',
  overLand: 'Ik ken alleen de wind boven land en weet niets van golven.',
  noSnowDepth: 'Ik weet niet hoeveel sneeuw er op de pistes ligt.',
  noHail: 'De kans op hagel is klein.',
  maybeHail: 'Hagel is niet uitgesloten.',
  warningsNotCovered:
    'Ik heb geen toegang tot officiële waarschuwingen voor deze plaats. Raadpleeg de weerdienst daar.',
  pollenNotCovered: 'Voor deze plaats heb ik geen pollenverwachting.',
  warningsUnavailable: 'Ik kan de officiële waarschuwingen nu niet ophalen.',
  airUnavailable: 'Ik kan de luchtkwaliteit en de pollen nu niet ophalen.',
  forecastUnavailable: 'Ik krijg nu geen actuele verwachting voor die plaats. Probeer het zo opnieuw.',
  nearestTown: 'Dat is de dichtstbijzijnde plaats die ik ken.',
  townsOnly:
    'Ik heb verwachtingen voor plaatsen, maar niet voor bergen of grote gebieden. Probeer een plaats in de buurt.',
  placeOffline: 'Je bent offline, dus ik ken alleen het weer van je bewaarde plaatsen.',
  dry: 'Droog.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `De verwachting beslaat maar 7 dagen, van nu tot en met ${last}.`,
  partly: ({ last }) => `Verder kan ik niet kijken: de verwachting beslaat maar 7 dagen, tot en met ${last}.`,
  missing: ({ when }) => `Dat ontbreekt ${when} in de verwachting.`,
  unknownPlace: ({ name }) =>
    `‘${name}’ staat niet in mijn lijst met plaatsen. Probeer een grotere plaats in de buurt.`,
  source: ({ name, updated }) => `Ik ga uit van de verwachting${maybe` van ${name}`}, ${updated} bijgewerkt.`,
  otherLanguage: ({ languages }) => `Sorry, dat begreep ik niet. Ik beantwoord weervragen in deze talen: ${languages}.`,
  offline: ({ when }) => `Je bent offline, dus dit komt uit de verwachting die ${when} is bewaard.`,
  summaryTitle: ({ weekday, place }) => `${weekday} in ${place}`,
  summaryWarning: ({ kinds }) => `${lower(kinds)}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${isLikely ? 'Waarschijnlijk' : 'Kans op'} ${what === 'rain' ? 'regen' : 'sneeuw'}${maybe` ${hours}`}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `Windkracht ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'En morgen?',
  andWeekend: 'En dit weekend?',
  andWind: 'En de wind?',
  rain: 'Gaat het regenen?',
  temperature: 'Wat is de temperatuur?',
  clothes: 'Wat moet ik aantrekken?',
  sunscreen: 'Heb ik zonnebrand nodig?',
  rainStops: 'Wanneer stopt de regen?',
  umbrellaToday: 'Heb ik vandaag een paraplu nodig?',
  weatherTomorrow: 'Wat voor weer wordt het morgen?',
  weatherWeekend: 'Hoe wordt het weer dit weekend?',
  frostTonight: 'Gaat het vannacht vriezen?',
  windToday: 'Hoe hard waait het vandaag?',
  bestDayOut: 'Wat is de beste dag voor een wandeling?',
  warnings: 'Zijn er weerwaarschuwingen?',
};
