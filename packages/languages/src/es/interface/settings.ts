import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Ajustes',
  units: 'Unidades',
  measures: { units: 'Temperatura', windUnit: 'Velocidad del viento', clock: 'Hora' },
  language: 'Idioma',
  deviceLanguage: 'El del dispositivo',
  credits: 'Fuentes de datos',
  creditTopics: {
    forecasts: 'Pronósticos',
    air: 'Calidad del aire y polen',
    places: 'Nombres de lugares',
    symbols: 'Símbolos del tiempo',
  },
  creditsNote:
    'La aplicación convierte, redondea y resume estos datos. Los avisos y las webcams indican su fuente allí donde aparecen.',
};
