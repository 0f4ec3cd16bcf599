import type { ForecastPhrases } from '../../en/interface/forecast';
import { atTime } from '../grammar';

export const forecast: ForecastPhrases = {
  changePlace: 'Yeri değiştir',
  refresh: 'Tahmini yenile',
  updated: (time) => `Güncelleme: ${time}`,
  altitude: (height) => `Rakım ${height}`,
  savedAt: (time) => `Tahmin ${atTime(time)} kaydedildi`,
  savedOn: (date, time) => `Tahmin ${date} ${atTime(time)} kaydedildi`,
  failed: 'Tahmin yüklenemedi',
  expired: 'Kayıtlı tahminin süresi doldu',

  comma: ', ',
  feelsLike: 'Hissedilen',
  humidity: 'Nem',
  wind: 'Rüzgâr',
  gusts: 'Hamle',
  precipitation: 'Yağış',
  high: 'En yüksek',
  low: 'En düşük',
  chance: 'Yağış olasılığı',
  force: 'Rüzgâr kuvveti',

  week: '7 günlük tahmin',
  shortToday: 'Bugün',
  restOfToday: 'Günün kalanı',
  hours: 'Saatlik tahmin',
  noHours: 'Seçilen gün için saatlik tahmin yok.',
  dry: 'Yağış yok',
  allDay: 'gün boyu',
  mainly: (condition, span) => `${condition}, özellikle ${span}`,

  nextTwoHours: 'Önümüzdeki iki saat',
  now: 'Şimdi',
  staysDry: 'Önümüzdeki iki saat yağış yok.',
  minutes: { other: '# dakika' },
  rain: {
    name: 'Yağmur',
    starts: (minutes) => `Yağmur yaklaşık ${minutes} sonra başlayacak.`,
    stops: (minutes) => `Yağmur yaklaşık ${minutes} sonra dinecek.`,
    continues: 'Önümüzdeki iki saat yağmurlu.',
  },
  snow: {
    name: 'Kar',
    starts: (minutes) => `Kar yaklaşık ${minutes} sonra başlayacak.`,
    stops: (minutes) => `Kar yaklaşık ${minutes} sonra duracak.`,
    continues: 'Önümüzdeki iki saat kar yağışlı.',
  },
  rainSoonMissing: 'İki saatlik yağış tahmini şu anda alınamıyor.',

  hazards: 'Dikkat',
  notOfficial: 'Tahmine dayanır. Resmî bir uyarı değildir.',

  source: 'Hava verileri:',
  derived: 'Günlük değerler ve simgeler saatlik verilerden hesaplanır.',
};
