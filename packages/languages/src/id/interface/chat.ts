import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Tanya',
  askBar: 'Tanya soal cuaca',
  forecastFrom: (when) => `prakiraan per ${when}`,
  welcome: 'Apa yang ingin Anda ketahui?',
  scope: 'Hujan, angin, pakaian yang cocok, atau waktu terbaik untuk keluar, di sini atau di kota mana pun.',
  conversation: 'Percakapan',
  question: 'Pertanyaan Anda',
  placeholder: 'Tanya dalam bahasa Anda',
  send: 'Kirim',
  startOver: 'Percakapan baru',
  suggestions: 'Saran pertanyaan',
  answering: 'Sedang melihat prakiraan',
  busy: 'Sedang sibuk, coba sebentar lagi.',
  measures: {
    precipProb: 'Peluang hujan',
    precipMm: 'Curah hujan',
    tempC: 'Suhu',
    windKmh: 'Angin',
    uvIndex: 'Indeks UV',
  },
  upTo: (value) => `hingga ${value}`,
};
