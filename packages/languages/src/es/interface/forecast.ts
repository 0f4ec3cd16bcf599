import type { ForecastPhrases } from '../../en/interface/forecast';

/** One o'clock takes the singular article. */
const at = (time: string) => `${/^0?1(?!\d)/.test(time) ? 'a la' : 'a las'} ${time}`;

export const forecast: ForecastPhrases = {
  changePlace: 'Cambiar de lugar',
  refresh: 'Actualizar el pronóstico',
  updated: (time) => `Actualizado: ${time}`,
  altitude: (height) => `Altitud: ${height}`,
  savedAt: (time) => `Pronóstico guardado ${at(time)}`,
  savedOn: (date, time) => `Pronóstico guardado el ${date} ${at(time)}`,
  failed: 'No se pudo cargar el pronóstico',
  expired: 'El pronóstico guardado ha caducado',

  comma: ', ',
  feelsLike: 'Sensación',
  humidity: 'Humedad',
  wind: 'Viento',
  gusts: 'Rachas',
  precipitation: 'Precipitación',
  high: 'Máxima',
  low: 'Mínima',
  chance: 'Probabilidad de precipitación',
  force: 'Viento de fuerza',

  week: 'Pronóstico de 7 días',
  shortToday: 'Hoy',
  restOfToday: 'Resto del día',
  hours: 'Pronóstico por horas',
  noHours: 'No hay pronóstico por horas para este día.',
  dry: 'Sin lluvia',
  allDay: 'todo el día',
  mainly: (condition, span) => `${condition}, sobre todo ${span}`,

  nextTwoHours: 'Próximas dos horas',
  now: 'Ahora',
  staysDry: 'Sin lluvia en las próximas dos horas.',
  minutes: { one: '# minuto', other: '# minutos' },
  rain: {
    name: 'Lluvia',
    starts: (minutes) => `Empezará a llover en unos ${minutes}.`,
    stops: (minutes) => `Dejará de llover en unos ${minutes}.`,
    continues: 'Seguirá lloviendo las próximas dos horas.',
  },
  snow: {
    name: 'Nieve',
    starts: (minutes) => `Empezará a nevar en unos ${minutes}.`,
    stops: (minutes) => `Dejará de nevar en unos ${minutes}.`,
    continues: 'Seguirá nevando las próximas dos horas.',
  },
  rainSoonMissing: 'El pronóstico de lluvia a dos horas no está disponible ahora.',

  hazards: 'A tener en cuenta',
  notOfficial: 'Según el pronóstico. No es un aviso oficial.',

  source: 'Datos del tiempo:',
  derived: 'Las cifras y los símbolos de cada día se calculan a partir de sus datos horarios.',
};
