import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Настройки',
  units: 'Единицы измерения',
  measures: { units: 'Температура', windUnit: 'Скорость ветра', clock: 'Время' },
  language: 'Язык',
  deviceLanguage: 'Как на устройстве',
  credits: 'Источники данных',
  creditTopics: {
    forecasts: 'Прогнозы',
    air: 'Качество воздуха и пыльца',
    places: 'Названия мест',
    symbols: 'Значки погоды',
  },
  creditsNote:
    'Приложение пересчитывает, округляет и обобщает эти данные. Источники предупреждений и веб-камер указаны рядом с ними.',
};
