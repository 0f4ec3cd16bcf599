import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'Hava Durumu',
  back: 'Geri',
  close: 'Kapat',
  cancel: 'Vazgeç',
  retry: 'Tekrar dene',
  undo: 'Geri al',
  loading: 'Yükleniyor',
  openSettings: 'Ayarları aç',
  cannotShow: 'Bu bölüm gösterilemedi',
  failures: {
    offline: 'Bağlantı yok. Ağınızı kontrol edin.',
    timeout: 'Hizmet zamanında yanıt vermedi.',
    unavailable: 'Hizmet şu anda kullanılamıyor.',
    busy: 'Hizmet yoğun. Birazdan tekrar deneyin.',
    refused: 'İşlem yapılamadı. Lütfen tekrar deneyin.',
  },
};
