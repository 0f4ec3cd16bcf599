import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';
import { FALL } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: 'Cześć! Co chcesz wiedzieć o pogodzie?',
  thanks: 'Nie ma za co!',
  farewell: 'Do usłyszenia!',
  agreement: 'Coś jeszcze o pogodzie?',
  help:
    'Zapytaj mnie o deszcz, temperaturę, wiatr, słońce, jakość powietrza lub ostrzeżenia – tutaj albo ' +
    'w dowolnym mieście, do 7 dni naprzód. Podpowiem też, jak się ubrać i kiedy najlepiej wyjść.',
  declined: 'Przepraszam, odpowiadam tylko na pytania o pogodę.',
  lacking:
    'Niestety nie mam takich danych. ' +
    'Mogę opowiedzieć o opadach, temperaturze, wietrze, słońcu, jakości powietrza i ostrzeżeniach.',
  complaint: 'Przepraszam. Prognozy czasem się mylą, ja też. Spróbuj zapytać inaczej.',
  accuracy: 'Najpewniejsza jest na dwa, trzy najbliższe dni.',
  someSun: 'Trochę słońca.',
  noSun: 'Słońca mało albo wcale.',
  overLand: 'Na otwartej wodzie może wiać mocniej, a danych o falach nie mam.',
  noSnowDepth: 'Nie wiem, ile śniegu leży na stokach.',
  noHail: 'Grad jest mało prawdopodobny.',
  maybeHail: 'Nie można wykluczyć gradu.',
  warningsNotCovered:
    'Nie dostaję oficjalnych ostrzeżeń dla tego miejsca, więc sprawdź je w tamtejszej służbie meteorologicznej.',
  pollenNotCovered: 'Nie mam prognozy pylenia dla tego miejsca.',
  warningsUnavailable: 'Nie mogę teraz sprawdzić oficjalnych ostrzeżeń.',
  airUnavailable: 'Nie mogę teraz pobrać danych o jakości powietrza ani pyłkach.',
  forecastUnavailable: 'Nie mogę pobrać aktualnej prognozy dla tego miejsca. Spróbuj za chwilę.',
  nearestTown: 'To najbliższa miejscowość, jaką mam na liście.',
  townsOnly: 'Mam prognozy dla miejscowości, ale nie dla gór ani rozległych obszarów. Podaj pobliską miejscowość.',
  placeOffline: 'Jesteś offline, więc znam pogodę tylko w zapisanych miejscach.',
  dry: 'Bez opadów.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `Prognoza obejmuje tylko 7 dni, od teraz do ${last}.`,
  partly: ({ last }) => `Dalszych danych nie mam: prognoza obejmuje tylko 7 dni, do ${last}.`,
  missing: ({ when }) => `Prognoza nie podaje takich danych o pogodzie ${when}.`,
  unknownPlace: ({ name }) => `Nie znam takiego miejsca: „${name}”. Spróbuj podać większą miejscowość w pobliżu.`,
  source: ({ name, updated }) => `Opieram się na prognozie${maybe` ${name}`} zaktualizowanej ${updated}.`,
  otherLanguage: ({ languages }) =>
    `Przepraszam, nie rozumiem. Na pytania o pogodę odpowiadam w tych językach: ${languages}.`,
  offline: ({ when }) => `Jesteś offline, więc korzystam z prognozy zapisanej ${when}.`,
  summaryTitle: ({ weekday, place }) => `${place}, ${lower(weekday)}`,
  summaryWarning: ({ kinds }) => `${lower(kinds)}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${isLikely ? '' : 'Możliwy '}${FALL[what]}${maybe` ${hours}`}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `Wiatr o sile ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'A jutro?',
  andWeekend: 'A w ten weekend?',
  andWind: 'A wiatr?',
  rain: 'Czy będzie padać?',
  temperature: 'Jaka jest temperatura?',
  clothes: 'Jak się ubrać?',
  sunscreen: 'Czy przyda się krem z filtrem?',
  rainStops: 'Kiedy przestanie padać?',
  umbrellaToday: 'Czy wziąć dziś parasol?',
  weatherTomorrow: 'Jaka będzie jutro pogoda?',
  weatherWeekend: 'Jaka pogoda na weekend?',
  frostTonight: 'Czy dziś w nocy będzie mróz?',
  windToday: 'Jak mocno dziś wieje?',
  bestDayOut: 'Który dzień najlepszy na spacer?',
  warnings: 'Czy są ostrzeżenia pogodowe?',
};
