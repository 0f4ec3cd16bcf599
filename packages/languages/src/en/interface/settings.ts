export const settings = {
  title: 'Settings',
  units: 'Units',
  /** `clock` chooses between the 12- and 24-hour clock. */
  measures: { units: 'Temperature', windUnit: 'Wind speed', clock: 'Time' },
  language: 'Language',
  deviceLanguage: 'Same as the device',
  credits: 'Data sources',
  creditTopics: {
    forecasts: 'Forecasts',
    air: 'Air quality and pollen',
    places: 'Place names',
    symbols: 'Weather symbols',
  },
  creditsNote:
    'The app converts, rounds and summarises this data. Warnings and webcams name their source where they are shown.',
};
export type SettingsPhrases = typeof settings;
