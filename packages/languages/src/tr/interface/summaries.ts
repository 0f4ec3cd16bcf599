import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'Bildirimler',
  off: 'Kapalı',
  kinds: { today: 'Bugünün özeti', tomorrow: 'Yarının özeti' },
  kindHints: { today: 'O günün hava durumu', tomorrow: 'Ertesi günün hava durumu' },
  time: 'Saat',
  days: 'Günler',
  preview: 'Önizleme',
  noPreview: 'Şu anda önizleme gösterilemiyor.',
  next: (weekday, time, zone) => `Sıradaki: ${weekday}, ${time} (${zone})`,
  sendNow: 'Şimdi gönder',
  sent: 'Özet yolda',
  sentTooOften: 'Saatlik sınıra ulaşıldı. Daha sonra tekrar deneyin.',

  sendBy: 'Gönderim yolu',
  channels: { push: 'Bildirim', email: 'E-posta', both: 'İkisi de' },
  signInForEmail: 'E-posta için giriş yapın',
  emailNotServed: 'Bu sunucu e-posta göndermiyor.',
  bounced: 'E-posta kapatıldı',
  bouncedReason: 'Adresinize gönderilen e-posta iletilemedi.',
  resumeEmail: 'Yeniden aç',

  pushHere: 'Bildirim bu cihaza gelir',
  noPushHere: 'Bu cihaza bildirim gelmeyecek',
  pushObstacles: {
    unasked: 'Önce izniniz gerekiyor.',
    denied: 'Bildirimler cihazın ayarlarında engellenmiş.',
    unsupported: 'Bu tarayıcı bildirimleri desteklemiyor. iPhone’da önce uygulamayı Ana Ekran’a ekleyin.',
    notServed: 'Bu sunucu bu tür cihazlara bildirim göndermiyor.',
    noToken: 'Bildirim hizmetine ulaşılamadı.',
    noGoogle: 'Bildirimler için gereken Google Play Hizmetleri’ne ulaşılamadı.',
  },
  offerPush: 'Günlük özetiniz bu cihaza da gelsin mi?',
  allow: 'Bildirimlere izin ver',
  useEmail: 'E-posta kullan',

  place: 'Yer',
  placeClock: 'Saatler bu yerin yerel saatine göredir.',
  language: 'Özet dili',

  save: 'Kaydet',
  saved: 'Kaydedildi',
  savedHere: 'Kaydedildi. Bağlantı kurulunca geçerli olacak.',
  leftOff: 'Bu cihazda bildirim kullanılamadığı için özet kapalı kaldı.',
  unsaved: 'Değişiklikleriniz kaydedilmedi.',
  discard: 'Kaydetmeden çık',

  travel: {
    title: 'Seyahatte misiniz?',
    question: (town, here) => `Günlük özetiniz ${town} için hazırlanıyor. ${here} olarak değiştirilsin mi?`,
    move: 'Değiştir',
    pause: 'Duraklat',
    keep: 'Kalsın',
    paused: 'Duraklatıldı. Ayarlar’dan yeniden açabilirsiniz.',
  },
};
