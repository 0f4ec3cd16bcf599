import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Sor',
  askBar: 'Hava durumunu sorun',
  forecastFrom: (when) => `${when} tahmini`,
  welcome: 'Ne öğrenmek istersiniz?',
  scope: 'Yağmur, rüzgâr, ne giyeceğiniz veya dışarı çıkmak için en iyi saat; burada ya da başka bir şehirde.',
  conversation: 'Sohbet',
  question: 'Sorunuz',
  placeholder: 'Kendi dilinizde sorun',
  send: 'Gönder',
  startOver: 'Yeni sohbet',
  suggestions: 'Önerilen sorular',
  answering: 'Tahmine bakıyorum',
  busy: 'Yoğunluk var, birazdan deneyin.',
  measures: {
    precipProb: 'Yağış olasılığı',
    precipMm: 'Yağış',
    tempC: 'Sıcaklık',
    windKmh: 'Rüzgâr',
    uvIndex: 'UV indeksi',
  },
  upTo: (value) => `en çok ${value}`,
};
