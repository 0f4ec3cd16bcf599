import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Impostazioni',
  units: 'Unità',
  measures: { units: 'Temperatura', windUnit: 'Velocità del vento', clock: 'Ora' },
  language: 'Lingua',
  deviceLanguage: 'Come il dispositivo',
  credits: 'Fonti dei dati',
  creditTopics: {
    forecasts: 'Previsioni',
    air: 'Qualità dell’aria e pollini',
    places: 'Nomi delle località',
    symbols: 'Simboli meteo',
  },
  creditsNote:
    'L’app converte, arrotonda e riassume questi dati. Allerte e webcam indicano la propria fonte dove compaiono.',
};
