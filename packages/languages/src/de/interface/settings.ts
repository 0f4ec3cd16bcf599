import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Einstellungen',
  units: 'Einheiten',
  measures: { units: 'Temperatur', windUnit: 'Wind', clock: 'Uhrzeit' },
  language: 'Sprache',
  deviceLanguage: 'Wie auf dem Gerät',
  credits: 'Datenquellen',
  creditTopics: {
    forecasts: 'Vorhersagen',
    air: 'Luftqualität und Pollen',
    places: 'Ortsnamen',
    symbols: 'Wettersymbole',
  },
  creditsNote:
    'Die App rechnet diese Daten um, rundet sie und fasst sie zusammen. Bei Warnungen und Webcams steht die Quelle jeweils dabei.',
};
