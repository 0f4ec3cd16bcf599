import type { ForecastPhrases } from '../../en/interface/forecast';
import { atHour } from '../grammar';

export const forecast: ForecastPhrases = {
  changePlace: 'Cambia località',
  refresh: 'Aggiorna le previsioni',
  updated: (time) => `Aggiornato ${atHour(time)}`,
  altitude: (height) => `Altitudine ${height}`,
  savedAt: (time) => `Previsioni salvate ${atHour(time)}`,
  savedOn: (date, time) => `Previsioni salvate il giorno ${date} ${atHour(time)}`,
  failed: 'Impossibile caricare le previsioni',
  expired: 'Le previsioni salvate sono scadute',

  comma: ', ',
  feelsLike: 'Percepita',
  humidity: 'Umidità',
  wind: 'Vento',
  gusts: 'Raffiche',
  precipitation: 'Precipitazioni',
  high: 'Massima',
  low: 'Minima',
  chance: 'Probabilità di precipitazioni',
  force: 'Vento forza',

  week: 'Previsioni a 7 giorni',
  shortToday: 'Oggi',
  restOfToday: 'Resto della giornata',
  hours: 'Previsioni orarie',
  noHours: 'Non ci sono previsioni orarie per questo giorno.',
  dry: 'Asciutto',
  allDay: 'tutto il giorno',
  mainly: (condition, span) => `${condition}, soprattutto ${span}`,

  nextTwoHours: 'Prossime due ore',
  now: 'Ora',
  staysDry: 'Niente pioggia nelle prossime due ore.',
  minutes: { one: '# minuto', other: '# minuti' },
  rain: {
    name: 'Pioggia',
    starts: (minutes) => `Inizia a piovere tra circa ${minutes}.`,
    stops: (minutes) => `Smette di piovere tra circa ${minutes}.`,
    continues: 'Pioggia per le prossime due ore.',
  },
  snow: {
    name: 'Neve',
    starts: (minutes) => `Inizia a nevicare tra circa ${minutes}.`,
    stops: (minutes) => `Smette di nevicare tra circa ${minutes}.`,
    continues: 'Neve per le prossime due ore.',
  },
  rainSoonMissing: 'La previsione di pioggia a due ore non è disponibile al momento.',

  hazards: 'Da tenere d’occhio',
  notOfficial: 'In base alle previsioni. Non è un’allerta ufficiale.',

  source: 'Dati meteo:',
  derived: 'I valori e i simboli giornalieri sono ricavati dai suoi dati orari.',
};
