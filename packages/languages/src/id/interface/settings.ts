import type { SettingsPhrases } from '../../en/interface/settings';

export const settings: SettingsPhrases = {
  title: 'Pengaturan',
  units: 'Satuan',
  measures: { units: 'Suhu', windUnit: 'Kecepatan angin', clock: 'Format jam' },
  language: 'Bahasa',
  deviceLanguage: 'Ikuti perangkat',
  credits: 'Sumber data',
  creditTopics: {
    forecasts: 'Prakiraan',
    air: 'Kualitas udara dan serbuk sari',
    places: 'Nama tempat',
    symbols: 'Simbol cuaca',
  },
  creditsNote:
    'Aplikasi mengonversi, membulatkan, dan meringkas data ini. Sumber peringatan dan webcam tercantum pada tampilannya masing-masing.',
};
