import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: 'Zmień miejsce',
  refresh: 'Odśwież prognozę',
  updated: (time) => `Aktualizacja: ${time}`,
  altitude: (height) => `${height} n.p.m.`,
  savedAt: (time) => `Prognoza zapisana o ${time}`,
  savedOn: (date, time) => `Prognoza zapisana ${date} o ${time}`,
  failed: 'Nie udało się wczytać prognozy',
  expired: 'Zapisana prognoza jest już nieaktualna',

  comma: ', ',
  feelsLike: 'Odczuwalna',
  humidity: 'Wilgotność',
  wind: 'Wiatr',
  gusts: 'Porywy',
  precipitation: 'Opady',
  high: 'Maksymalnie',
  low: 'Minimalnie',
  chance: 'Szansa opadów',
  force: 'Siła wiatru',

  week: 'Prognoza na 7 dni',
  shortToday: 'Dziś',
  restOfToday: 'Do końca dnia',
  hours: 'Prognoza godzinowa',
  noHours: 'Na ten dzień nie ma prognozy godzinowej.',
  dry: 'Bez opadów',
  allDay: 'cały dzień',
  mainly: (condition, span) => `${condition}, głównie ${span}`,

  nextTwoHours: 'Najbliższe dwie godziny',
  now: 'Teraz',
  staysDry: 'Przez najbliższe dwie godziny bez opadów.',
  minutes: { one: '# minutę', few: '# minuty', many: '# minut', other: '# minuty' },
  rain: {
    name: 'Deszcz',
    starts: (minutes) => `Deszcz zacznie padać za około ${minutes}.`,
    stops: (minutes) => `Deszcz ustanie za około ${minutes}.`,
    continues: 'Deszcz przez najbliższe dwie godziny.',
  },
  snow: {
    name: 'Śnieg',
    starts: (minutes) => `Śnieg zacznie padać za około ${minutes}.`,
    stops: (minutes) => `Śnieg przestanie padać za około ${minutes}.`,
    continues: 'Śnieg przez najbliższe dwie godziny.',
  },
  rainSoonMissing: 'Prognoza opadów na dwie godziny jest teraz niedostępna.',

  hazards: 'Na co uważać',
  notOfficial: 'Na podstawie prognozy. To nie jest oficjalne ostrzeżenie.',

  source: 'Dane pogodowe:',
  derived: 'Wartości i symbole dzienne wyliczono z danych godzinowych.',
};
