import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';
import { FALL, windOf } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: 'Здравствуйте! Что рассказать о погоде?',
  thanks: 'Пожалуйста!',
  farewell: 'До встречи!',
  agreement: 'Подсказать что-нибудь ещё о погоде?',
  help: 'Спросите меня о дожде, температуре, ветре, солнце, качестве воздуха или предупреждениях — здесь или в любом городе, на 7 дней вперёд. Ещё я подскажу, что надеть и когда лучше выйти на улицу.',
  declined: 'Извините, я отвечаю только на вопросы о погоде.',
  lacking:
    'Таких данных у меня нет. Могу рассказать об осадках, температуре, ветре, солнце, качестве воздуха и предупреждениях.',
  complaint: 'Извините. Прогноз иногда ошибается, и я тоже. Попробуйте спросить иначе.',
  accuracy: 'Точнее всего он на ближайшие два-три дня.',
  someSun: 'Временами солнечно.',
  noSun: 'Солнца почти не видно.',
  overLand: 'На открытой воде ветер может быть сильнее, а данных о волнах у меня нет.',
  noSnowDepth: 'Сколько снега на склонах, я не знаю.',
  noHail: 'Град маловероятен.',
  maybeHail: 'Град не исключён.',
  warningsNotCovered: 'Официальные предупреждения для этого места я не получаю, уточните в местной метеослужбе.',
  pollenNotCovered: 'Для этого места у меня нет прогноза пыльцы.',
  warningsUnavailable: 'Сейчас не получается проверить официальные предупреждения.',
  airUnavailable: 'Данные о качестве воздуха и пыльце сейчас недоступны.',
  forecastUnavailable: 'Не удаётся получить свежий прогноз для этого места. Повторите чуть позже.',
  nearestTown: 'Это ближайший населённый пункт из моего списка.',
  townsOnly: 'У меня есть прогнозы для городов, но не для гор и больших территорий. Назовите ближайший город.',
  placeOffline: 'Сети нет, поэтому я могу ответить только о сохранённых местах.',
  dry: 'Без осадков.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `Прогноз есть только на 7 дней: с сегодняшнего дня по ${last}.`,
  partly: ({ last }) => `Дальше данных нет: прогноз есть только на 7 дней, по ${last}.`,
  missing: ({ when }) => `В прогнозе нет таких данных о погоде ${when}.`,
  unknownPlace: ({ name }) => `Не нахожу такого места: «${name}». Попробуйте назвать ближайший крупный город.`,
  source: ({ name, updated }) => `Я опираюсь на прогноз${maybe` ${name}`}, обновлённый ${updated}.`,
  otherLanguage: ({ languages }) =>
    `Извините, не понимаю. Я отвечаю на вопросы о погоде на таких языках: ${languages}.`,
  offline: ({ when }) => `Сети нет, поэтому отвечаю по прогнозу, сохранённому ${when}.`,
  summaryTitle: ({ weekday, place }) => `${place}, ${lower(weekday)}`,
  summaryWarning: ({ kinds }) => `${lower(kinds)}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${isLikely ? '' : 'Возможен '}${FALL[what]}${maybe` ${hours}`}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `${windOf(force)} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'А завтра?',
  andWeekend: 'А в выходные?',
  andWind: 'А ветер?',
  rain: 'Будет дождь?',
  temperature: 'Какая температура?',
  clothes: 'Что надеть?',
  sunscreen: 'Нужен крем от солнца?',
  rainStops: 'Когда закончится дождь?',
  umbrellaToday: 'Нужен сегодня зонт?',
  weatherTomorrow: 'Какая завтра погода?',
  weatherWeekend: 'Какая погода в выходные?',
  frostTonight: 'Сегодня ночью будет мороз?',
  windToday: 'Какой сегодня ветер?',
  bestDayOut: 'В какой день лучше погулять?',
  warnings: 'Есть предупреждения о непогоде?',
};
