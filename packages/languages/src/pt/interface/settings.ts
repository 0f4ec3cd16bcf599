import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Ajustes',
  units: 'Unidades',
  measures: { units: 'Temperatura', windUnit: 'Velocidade do vento', clock: 'Hora' },
  language: 'Idioma',
  deviceLanguage: 'Igual ao do aparelho',
  credits: 'Fontes de dados',
  creditTopics: {
    forecasts: 'Previsões',
    air: 'Qualidade do ar e pólen',
    places: 'Nomes de locais',
    symbols: 'Símbolos do tempo',
  },
  creditsNote: 'O app converte, arredonda e resume esses dados. Alertas e webcams indicam a fonte onde aparecem.',
};
