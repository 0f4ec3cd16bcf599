import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: 'Ort wechseln',
  refresh: 'Vorhersage aktualisieren',
  updated: (time) => `Stand ${time}`,
  altitude: (height) => `Höhe ${height}`,
  savedAt: (time) => `Vorhersage um ${time} gespeichert`,
  savedOn: (date, time) => `Vorhersage am ${date} um ${time} gespeichert`,
  failed: 'Die Vorhersage ließ sich nicht laden',
  expired: 'Die gespeicherte Vorhersage ist abgelaufen',

  comma: ', ',
  feelsLike: 'Gefühlt',
  humidity: 'Luftfeuchte',
  wind: 'Wind',
  gusts: 'Böen',
  precipitation: 'Niederschlag',
  high: 'Höchstwert',
  low: 'Tiefstwert',
  chance: 'Niederschlagsrisiko',
  force: 'Windstärke',

  week: '7-Tage-Vorhersage',
  shortToday: 'Heute',
  restOfToday: 'Rest des Tages',
  hours: 'Stündliche Vorhersage',
  noHours: 'Für diesen Tag gibt es keine Stundenwerte.',
  dry: 'Trocken',
  allDay: 'den ganzen Tag',
  mainly: (condition, span) => `${condition}, vor allem ${span}`,

  nextTwoHours: 'Nächste zwei Stunden',
  now: 'Jetzt',
  staysDry: 'Die nächsten zwei Stunden bleiben trocken.',
  minutes: { one: '# Minute', other: '# Minuten' },
  rain: {
    name: 'Regen',
    starts: (minutes) => `In etwa ${minutes} beginnt es zu regnen.`,
    stops: (minutes) => `In etwa ${minutes} hört der Regen auf.`,
    continues: 'Es regnet die nächsten zwei Stunden.',
  },
  snow: {
    name: 'Schnee',
    starts: (minutes) => `In etwa ${minutes} beginnt es zu schneien.`,
    stops: (minutes) => `In etwa ${minutes} hört es auf zu schneien.`,
    continues: 'Es schneit die nächsten zwei Stunden.',
  },
  rainSoonMissing: 'Die Regenprognose für zwei Stunden ist gerade nicht verfügbar.',

  hazards: 'Mögliche Gefahren',
  notOfficial: 'Aus der Vorhersage abgeleitet. Keine amtliche Warnung.',

  source: 'Wetterdaten:',
  derived: 'Tageswerte und Symbole sind aus den Stundenwerten berechnet.',
};
