import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Instellingen',
  units: 'Eenheden',
  measures: { units: 'Temperatuur', windUnit: 'Windsnelheid', clock: 'Tijd' },
  language: 'Taal',
  deviceLanguage: 'Zoals het apparaat',
  credits: 'Bronnen',
  creditTopics: {
    forecasts: 'Verwachtingen',
    air: 'Luchtkwaliteit en pollen',
    places: 'Plaatsnamen',
    symbols: 'Weersymbolen',
  },
  creditsNote:
    'De app rekent deze gegevens om, rondt ze af en vat ze samen. Bij waarschuwingen en webcams staat de bron erbij.',
};
