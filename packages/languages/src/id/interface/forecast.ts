import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: 'Ganti tempat',
  refresh: 'Perbarui prakiraan',
  updated: (time) => `Diperbarui ${time}`,
  altitude: (height) => `Ketinggian ${height}`,
  savedAt: (time) => `Prakiraan disimpan pukul ${time}`,
  savedOn: (date, time) => `Prakiraan disimpan ${date} pukul ${time}`,
  failed: 'Prakiraan tidak bisa dimuat',
  expired: 'Prakiraan tersimpan sudah kedaluwarsa',

  comma: ', ',
  feelsLike: 'Terasa',
  humidity: 'Kelembapan',
  wind: 'Angin',
  gusts: 'Embusan',
  precipitation: 'Curah hujan',
  high: 'Tertinggi',
  low: 'Terendah',
  chance: 'Peluang hujan',
  force: 'Skala angin',

  week: 'Prakiraan 7 hari',
  shortToday: 'Hr ini',
  restOfToday: 'Sisa hari ini',
  hours: 'Prakiraan per jam',
  noHours: 'Tidak ada prakiraan per jam untuk hari tersebut.',
  dry: 'Tidak hujan',
  allDay: 'sepanjang hari',
  mainly: (condition, span) => `${condition}, terutama ${span}`,

  nextTwoHours: 'Dua jam ke depan',
  now: 'Kini',
  staysDry: 'Tidak hujan selama dua jam ke depan.',
  minutes: { other: '# menit' },
  rain: {
    name: 'Hujan',
    starts: (minutes) => `Hujan turun sekitar ${minutes} lagi.`,
    stops: (minutes) => `Hujan reda sekitar ${minutes} lagi.`,
    continues: 'Hujan selama dua jam ke depan.',
  },
  snow: {
    name: 'Salju',
    starts: (minutes) => `Salju turun sekitar ${minutes} lagi.`,
    stops: (minutes) => `Salju berhenti sekitar ${minutes} lagi.`,
    continues: 'Salju turun selama dua jam ke depan.',
  },
  rainSoonMissing: 'Prakiraan hujan dua jam ke depan sedang tidak tersedia.',

  hazards: 'Waspadai',
  notOfficial: 'Berdasarkan prakiraan. Ini bukan peringatan resmi.',

  source: 'Data cuaca:',
  derived: 'Angka dan simbol harian dihitung dari data per jamnya.',
};
