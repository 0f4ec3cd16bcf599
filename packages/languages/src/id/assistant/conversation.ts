import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { lower, maybe } from '../../assistant/wording';

const NOTES: Record<Note, string> = {
  greeting: 'Halo! Apa yang ingin Anda ketahui tentang cuaca?',
  thanks: 'Sama-sama!',
  farewell: 'Sampai jumpa!',
  agreement: 'Ada pertanyaan lain soal cuaca?',
  help:
    'Saya asisten cuaca. Tanyakan soal hujan, suhu, angin, matahari, kualitas udara, atau peringatan, ' +
    'di sini atau di kota mana pun, hingga 7 hari ke depan. ' +
    'Saya juga bisa menyarankan pakaian dan waktu terbaik untuk keluar.',
  declined: 'Maaf, saya hanya bisa membantu soal cuaca.',
  lacking:
    'Maaf, saya tidak punya data itu. Saya bisa menjawab soal hujan, suhu, angin, matahari, kualitas udara, ' +
    'dan peringatan.',
  complaint: 'Mohon maaf. Prakiraan bisa meleset, saya pun begitu. Coba tanyakan dengan cara lain.',
  accuracy: 'Prakiraan paling andal untuk dua atau tiga hari ke depan.',
  someSun: 'Sesekali ada sinar matahari.',
  noSun: 'Matahari hampir tidak tampak.',
  overLand: 'Saya hanya tahu angin di darat, dan tidak punya data gelombang.',
  noSnowDepth: 'Saya tidak tahu ketebalan salju di lereng.',
  noHail: 'Kecil kemungkinan turun hujan es.',
  maybeHail: 'Hujan es bisa saja terjadi.',
  warningsNotCovered:
    'Saya tidak punya akses ke peringatan resmi untuk tempat ini. ' +
    'Silakan cek informasi dari badan meteorologi setempat.',
  pollenNotCovered: 'Saya tidak punya prakiraan serbuk sari untuk tempat ini.',
  warningsUnavailable: 'Saya sedang tidak bisa memeriksa peringatan resmi.',
  airUnavailable: 'Saya sedang tidak bisa mengambil data kualitas udara atau serbuk sari.',
  forecastUnavailable: 'Saya belum bisa mengambil prakiraan terbaru untuk tempat itu. Coba sebentar lagi.',
  nearestTown: 'Ini tempat terdekat yang ada di daftar saya.',
  townsOnly: 'Saya punya prakiraan untuk kota, tetapi tidak untuk gunung atau wilayah luas. Coba kota di dekatnya.',
  placeOffline: 'Anda sedang offline, jadi saya hanya bisa menjawab untuk tempat yang tersimpan.',
  dry: 'Tidak hujan.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `Prakiraan hanya mencakup 7 hari, dari sekarang hingga ${last}.`,
  partly: ({ last }) => `Selebihnya belum tersedia: prakiraan hanya mencakup 7 hari, hingga ${last}.`,
  missing: ({ when }) => `Prakiraan ${when} tidak memuat data itu.`,
  unknownPlace: ({ name }) => `“${name}” tidak ada di daftar tempat saya. Coba kota yang lebih besar di dekatnya.`,
  source: ({ name, updated }) => `Saya mengacu pada prakiraan${maybe` dari ${name}`} yang diperbarui ${updated}.`,
  otherLanguage: ({ languages }) =>
    `Maaf, saya tidak mengerti. Saya menjawab pertanyaan cuaca dalam bahasa berikut: ${languages}.`,
  offline: ({ when }) => `Anda sedang offline, jadi ini berasal dari prakiraan yang disimpan ${when}.`,
  summaryTitle: ({ weekday, place }) => `Hari ${weekday} di ${place}`,
  summaryWarning: ({ kinds }) => `${lower(kinds)}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${isLikely ? 'Diperkirakan' : 'Berpotensi'} ${what === 'rain' ? 'hujan' : 'bersalju'}${maybe` ${hours}`}` +
    `${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `Angin skala ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'Kalau besok?',
  andWeekend: 'Kalau akhir pekan ini?',
  andWind: 'Bagaimana dengan anginnya?',
  rain: 'Apakah akan hujan?',
  temperature: 'Berapa suhunya?',
  clothes: 'Sebaiknya pakai baju apa?',
  sunscreen: 'Perlu pakai tabir surya?',
  rainStops: 'Kapan hujan reda?',
  umbrellaToday: 'Perlu bawa payung hari ini?',
  weatherTomorrow: 'Bagaimana cuaca besok?',
  weatherWeekend: 'Bagaimana cuaca akhir pekan ini?',
  frostTonight: 'Ada embun beku malam ini?',
  windToday: 'Seberapa kencang angin hari ini?',
  bestDayOut: 'Hari apa yang terbaik untuk jalan-jalan?',
  warnings: 'Ada peringatan dini cuaca?',
};
