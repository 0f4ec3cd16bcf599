import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Peringatan resmi',
  dateAndTime: (date, time) => `${date}, ${time}`,
  until: (end) => `Hingga ${end}`,
  from: (start) => `Mulai ${start}`,
  untilFurtherNotice: 'Hingga pemberitahuan berikutnya',
  more: (count) => `${count} lainnya`,
  severities: { minor: 'Ringan', moderate: 'Waspada', severe: 'Siaga', extreme: 'Awas' },
  whatToDo: 'Yang perlu dilakukan',
  issuedBy: (issuer) => `Dikeluarkan oleh ${issuer}`,
  original: 'Buka peringatan asli',
  none: 'Tidak ada peringatan resmi yang berlaku.',
  notCovered: 'Data peringatan resmi tidak tersedia di sini. Cek informasi dari badan meteorologi setempat.',
  missing: 'Peringatan resmi tidak bisa diperiksa.',
  checking: 'Memeriksa peringatan resmi…',
  checkAgain: 'Periksa lagi',
};
