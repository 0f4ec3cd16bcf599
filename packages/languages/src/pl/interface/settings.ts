import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Ustawienia',
  units: 'Jednostki',
  measures: { units: 'Temperatura', windUnit: 'Prędkość wiatru', clock: 'Zegar' },
  language: 'Język',
  deviceLanguage: 'Jak na urządzeniu',
  credits: 'Źródła danych',
  creditTopics: {
    forecasts: 'Prognozy',
    air: 'Jakość powietrza i pyłki',
    places: 'Nazwy miejsc',
    symbols: 'Symbole pogody',
  },
  creditsNote: 'Aplikacja przelicza, zaokrągla i podsumowuje te dane. Źródła ostrzeżeń i kamer są podane przy nich.',
};
