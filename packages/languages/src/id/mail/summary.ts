import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Suhu',
  rain: 'Hujan',
  wind: 'Angin',
  open: 'Lihat prakiraan per jam',
  credit: (source) => `Data cuaca: ${source}`,
  change: 'Ubah ringkasan Anda',
  unsubscribe: 'Berhenti berlangganan',
  confirmStop: 'Hentikan email cuaca harian?',
  stopped: 'Anda tidak akan menerima ringkasan lewat email lagi.',
  brokenLink: 'Tautan ini tidak lengkap. Anda juga bisa menonaktifkan email di aplikasi.',
};
