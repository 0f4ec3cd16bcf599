import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: 'Сменить место',
  refresh: 'Обновить прогноз',
  updated: (time) => `Обновлено в ${time}`,
  altitude: (height) => `Высота ${height}`,
  savedAt: (time) => `Прогноз сохранён в ${time}`,
  savedOn: (date, time) => `Прогноз сохранён ${date} в ${time}`,
  failed: 'Не удалось загрузить прогноз',
  expired: 'Сохранённый прогноз устарел',

  comma: ', ',
  feelsLike: 'Ощущается',
  humidity: 'Влажность',
  wind: 'Ветер',
  gusts: 'Порывы',
  precipitation: 'Осадки',
  high: 'Максимум',
  low: 'Минимум',
  chance: 'Вероятность осадков',
  force: 'Сила ветра в баллах',

  week: 'Прогноз на 7 дней',
  shortToday: 'Сег.',
  restOfToday: 'До конца дня',
  hours: 'Прогноз по часам',
  noHours: 'На этот день нет почасового прогноза.',
  dry: 'Без осадков',
  allDay: 'весь день',
  mainly: (condition, span) => `${condition}, в основном ${span}`,

  nextTwoHours: 'Ближайшие два часа',
  now: 'Сейчас',
  staysDry: 'В ближайшие два часа без осадков.',
  minutes: { one: '# минуту', few: '# минуты', many: '# минут', other: '# минуты' },
  rain: {
    name: 'Дождь',
    starts: (minutes) => `Дождь начнётся примерно через ${minutes}.`,
    stops: (minutes) => `Дождь закончится примерно через ${minutes}.`,
    continues: 'Дождь будет идти ближайшие два часа.',
  },
  snow: {
    name: 'Снег',
    starts: (minutes) => `Снег пойдёт примерно через ${minutes}.`,
    stops: (minutes) => `Снег прекратится примерно через ${minutes}.`,
    continues: 'Снег будет идти ближайшие два часа.',
  },
  rainSoonMissing: 'Прогноз осадков на два часа сейчас недоступен.',

  hazards: 'Обратите внимание',
  notOfficial: 'По данным прогноза. Это не официальное предупреждение.',

  source: 'Данные о погоде:',
  derived: 'Значения и значки по дням рассчитаны по почасовым данным.',
};
