import type { VoicePhrases } from '../../en/interface/voice';

export const voice: VoicePhrases = {
  ask: 'Tanya dengan suara',
  askHint: 'Mendengarkan sampai Anda berhenti bicara atau menekan lagi.',
  status: {
    starting: 'Sebentar…',
    held: 'Geser untuk batal',
    leaving: 'Lepas untuk batal',
    free: 'Mendengarkan…',
    transcribing: 'Menuliskan…',
  },
  listensIn: (language) => `Bahasa suara: ${language}`,
  read: 'Bacakan',
  stopReading: 'Berhenti membaca',
  checkSound: 'Tidak ada suara? Periksa volume dan mode senyap.',
  allow: 'Izinkan',
  notices: {
    denied: 'Untuk bertanya dengan suara, izinkan mikrofon dan pengenalan ucapan di pengaturan.',
    deniedInBrowser: 'Untuk bertanya dengan suara, izinkan mikrofon bagi situs ini di pengaturan browser.',
    noMicrophone: 'Mikrofon tidak bisa dipakai. Pastikan mikrofon terhubung dan tidak sedang digunakan.',
    noRecogniser: 'Perangkat ini tidak mengenali ucapan dalam bahasa ini. Silakan ketik pertanyaan Anda.',
    notRecognised: 'Pengenalan ucapan gagal. Periksa koneksi, atau ketik pertanyaan Anda.',
    needsConsent:
      'Agar bisa dikenali, suara Anda mungkin dikirim ke pembuat perangkat atau browser ini, misalnya Apple atau Google.',
    silence: 'Saya tidak mendengar apa pun. Coba bicara lebih dekat ke mikrofon.',
    noVoice: 'Perangkat ini tidak punya suara untuk bahasa itu, jadi jawaban hanya berupa teks.',
    notSpoken: 'Jawaban tidak bisa dibacakan.',
  },
  spokenReplies: 'Jawaban lisan',
  spokenRepliesHint: 'Bacakan jawaban saat saya bertanya dengan suara',
  onlineRecognition: 'Pengenalan ucapan online',
};
