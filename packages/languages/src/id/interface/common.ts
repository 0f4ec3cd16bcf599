import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'Cuaca',
  back: 'Kembali',
  close: 'Tutup',
  cancel: 'Batal',
  retry: 'Coba lagi',
  undo: 'Urungkan',
  loading: 'Memuat',
  openSettings: 'Buka pengaturan',
  cannotShow: 'Ini tidak bisa ditampilkan',
  failures: {
    offline: 'Tidak ada koneksi. Periksa jaringan Anda.',
    timeout: 'Layanan terlalu lama menjawab.',
    unavailable: 'Layanan sedang tidak tersedia.',
    busy: 'Layanan sedang sibuk. Coba sebentar lagi.',
    refused: 'Belum berhasil. Silakan coba lagi.',
  },
};
