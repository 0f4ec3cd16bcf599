import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: 'Andere plaats kiezen',
  refresh: 'Verwachting vernieuwen',
  updated: (time) => `Bijgewerkt ${time}`,
  altitude: (height) => `Hoogte ${height}`,
  savedAt: (time) => `Verwachting bewaard om ${time}`,
  savedOn: (date, time) => `Verwachting bewaard op ${date} om ${time}`,
  failed: 'De verwachting kon niet worden geladen',
  expired: 'De bewaarde verwachting is verlopen',

  comma: ', ',
  feelsLike: 'Voelt als',
  humidity: 'Vochtigheid',
  wind: 'Wind',
  gusts: 'Windstoten',
  precipitation: 'Neerslag',
  high: 'Maximum',
  low: 'Minimum',
  chance: 'Kans op neerslag',
  force: 'Windkracht',

  week: 'Komende 7 dagen',
  shortToday: 'Vand.',
  restOfToday: 'Rest van de dag',
  hours: 'Verwachting per uur',
  noHours: 'Voor deze dag is er geen verwachting per uur.',
  dry: 'Droog',
  allDay: 'de hele dag',
  mainly: (condition, span) => `${condition}, vooral ${span}`,

  nextTwoHours: 'Komende twee uur',
  now: 'Nu',
  staysDry: 'De komende twee uur blijft het droog.',
  minutes: { one: '# minuut', other: '# minuten' },
  rain: {
    name: 'Regen',
    starts: (minutes) => `Over ongeveer ${minutes} gaat het regenen.`,
    stops: (minutes) => `Over ongeveer ${minutes} stopt de regen.`,
    continues: 'De komende twee uur regent het.',
  },
  snow: {
    name: 'Sneeuw',
    starts: (minutes) => `Over ongeveer ${minutes} gaat het sneeuwen.`,
    stops: (minutes) => `Over ongeveer ${minutes} stopt het met sneeuwen.`,
    continues: 'De komende twee uur sneeuwt het.',
  },
  rainSoonMissing: 'De regenverwachting voor twee uur is nu niet beschikbaar.',

  hazards: 'Let op',
  notOfficial: 'Afgeleid van de verwachting. Dit is geen officiële waarschuwing.',

  source: 'Weergegevens:',
  derived: 'Dagwaarden en symbolen zijn berekend uit de uurgegevens.',
};
