import type { ForecastPhrases } from '../../en/interface/forecast';
import { atHour } from '../grammar';

export const forecast: ForecastPhrases = {
  changePlace: 'Mudar de local',
  refresh: 'Atualizar a previsão',
  updated: (time) => `Atualizado ${atHour(time)}`,
  altitude: (height) => `Altitude: ${height}`,
  savedAt: (time) => `Previsão salva ${atHour(time)}`,
  savedOn: (date, time) => `Previsão salva em ${date}, ${atHour(time)}`,
  failed: 'Não foi possível carregar a previsão',
  expired: 'A previsão salva expirou',

  comma: ', ',
  feelsLike: 'Sensação',
  humidity: 'Umidade',
  wind: 'Vento',
  gusts: 'Rajadas',
  precipitation: 'Precipitação',
  high: 'Máxima',
  low: 'Mínima',
  chance: 'Chance de precipitação',
  force: 'Vento de força',

  week: 'Previsão para 7 dias',
  shortToday: 'Hoje',
  restOfToday: 'Resto do dia',
  hours: 'Previsão por hora',
  noHours: 'Não há previsão por hora para este dia.',
  dry: 'Sem chuva',
  allDay: 'o dia todo',
  mainly: (condition, span) => `${condition}, sobretudo ${span}`,

  nextTwoHours: 'Próximas duas horas',
  now: 'Agora',
  staysDry: 'Sem chuva nas próximas duas horas.',
  minutes: { one: '# minuto', other: '# minutos' },
  rain: {
    name: 'Chuva',
    starts: (minutes) => `A chuva começa em cerca de ${minutes}.`,
    stops: (minutes) => `A chuva para em cerca de ${minutes}.`,
    continues: 'Chuva nas próximas duas horas.',
  },
  snow: {
    name: 'Neve',
    starts: (minutes) => `Começa a nevar em cerca de ${minutes}.`,
    stops: (minutes) => `Para de nevar em cerca de ${minutes}.`,
    continues: 'Neve nas próximas duas horas.',
  },
  rainSoonMissing: 'A previsão de chuva para duas horas está indisponível no momento.',

  hazards: 'Fique de olho',
  notOfficial: 'Com base na previsão. Não é um alerta oficial.',

  source: 'Dados do tempo:',
  derived: 'Os valores e símbolos de cada dia são calculados a partir dos dados por hora dessa fonte.',
};
