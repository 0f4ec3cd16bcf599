import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Réglages',
  units: 'Unités',
  measures: { units: 'Température', windUnit: 'Vitesse du vent', clock: 'Heure' },
  language: 'Langue',
  deviceLanguage: 'Celle de l’appareil',
  credits: 'Sources des données',
  creditTopics: {
    forecasts: 'Prévisions',
    air: 'Qualité de l’air et pollens',
    places: 'Noms de lieux',
    symbols: 'Pictogrammes météo',
  },
  creditsNote:
    'L’application convertit, arrondit et résume ces données. Les alertes et les webcams citent leur source là où elles s’affichent.',
};
