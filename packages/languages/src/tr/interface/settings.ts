import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Ayarlar',
  units: 'Birimler',
  measures: { units: 'Sıcaklık', windUnit: 'Rüzgâr hızı', clock: 'Saat' },
  language: 'Dil',
  deviceLanguage: 'Cihazla aynı',
  credits: 'Veri kaynakları',
  creditTopics: {
    forecasts: 'Tahminler',
    air: 'Hava kalitesi ve polen',
    places: 'Yer adları',
    symbols: 'Hava simgeleri',
  },
  creditsNote:
    'Uygulama bu verileri dönüştürür, yuvarlar ve özetler. Uyarıların ve kameraların kaynağı, gösterildikleri yerde belirtilir.',
};
