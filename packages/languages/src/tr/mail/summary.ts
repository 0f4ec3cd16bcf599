import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Sıcaklık',
  rain: 'Yağış',
  wind: 'Rüzgâr',
  open: 'Saatlik tahmini gör',
  credit: (source) => `Hava verileri: ${source}`,
  change: 'Özetleri değiştir',
  unsubscribe: 'Abonelikten çık',
  confirmStop: 'Günlük hava durumu e-postaları durdurulsun mu?',
  stopped: 'Artık e-postayla özet almayacaksınız.',
  brokenLink: 'Bu bağlantı eksik. E-postaları uygulamadan da kapatabilirsiniz.',
};
