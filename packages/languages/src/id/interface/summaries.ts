import type { SummariesPhrases } from '../../en/interface/summaries';

export const summaries: SummariesPhrases = {
  title: 'Notifikasi',
  off: 'Nonaktif',
  kinds: { today: 'Ringkasan hari ini', tomorrow: 'Ringkasan besok' },
  kindHints: { today: 'Cuaca untuk hari itu', tomorrow: 'Cuaca untuk keesokan harinya' },
  time: 'Waktu',
  days: 'Hari',
  preview: 'Pratinjau',
  noPreview: 'Pratinjau sedang tidak tersedia.',
  next: (weekday, time, zone) => `Berikutnya: ${weekday}, ${time} (${zone})`,
  sendNow: 'Kirim sekarang',
  sent: 'Sedang dikirim',
  sentTooOften: 'Batas untuk jam ini sudah tercapai. Coba lagi nanti.',

  sendBy: 'Kirim lewat',
  channels: { push: 'Push', email: 'Email', both: 'Keduanya' },
  signInForEmail: 'Masuk untuk memakai email',
  emailNotServed: 'Server ini tidak mengirim email.',
  bounced: 'Email dinonaktifkan',
  bouncedReason: 'Email ke alamat Anda gagal terkirim.',
  resumeEmail: 'Aktifkan lagi',

  pushHere: 'Perangkat ini menerima notifikasi',
  noPushHere: 'Perangkat ini tidak akan menerima notifikasi',
  pushObstacles: {
    unasked: 'Perlu izin Anda terlebih dahulu.',
    denied: 'Notifikasi diblokir di pengaturannya.',
    unsupported: 'Browser ini tidak mendukung push. Di iPhone, tambahkan dulu aplikasi ke Layar Utama.',
    notServed: 'Server ini tidak mengirim push ke jenis perangkat ini.',
    noToken: 'Layanan push-nya tidak bisa dihubungi.',
    noGoogle: 'Layanan Google Play, yang diperlukan untuk push, tidak bisa dihubungi.',
  },
  offerPush: 'Terima ringkasan harian di perangkat ini juga?',
  allow: 'Izinkan notifikasi',
  useEmail: 'Gunakan email',

  place: 'Tempat',
  placeClock: 'Jam mengikuti waktu setempat.',
  language: 'Bahasa ringkasan',

  save: 'Simpan',
  saved: 'Tersimpan',
  savedHere: 'Tersimpan. Mulai berlaku begitu aplikasi terhubung.',
  leftOff: 'Ringkasan tetap nonaktif karena push tidak tersedia di perangkat ini.',
  unsaved: 'Perubahan Anda belum disimpan.',
  discard: 'Buang',

  travel: {
    title: 'Sedang bepergian?',
    question: (town, here) => `Ringkasan harian Anda untuk ${town}. Pindahkan ke ${here}?`,
    move: 'Pindahkan',
    pause: 'Jeda',
    keep: 'Biarkan',
    paused: 'Dijeda. Aktifkan lagi di Pengaturan.',
  },
};
