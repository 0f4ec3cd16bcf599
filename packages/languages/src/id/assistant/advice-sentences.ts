import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'Sebaiknya bawa payung.', maybe: 'Bawa payung untuk jaga-jaga.', no: 'Tidak perlu bawa payung.' },
  raincoat: {
    yes: 'Sebaiknya pakai jas hujan.',
    maybe: 'Bawa jas hujan untuk jaga-jaga.',
    no: 'Tidak perlu jas hujan.',
  },
  boots: {
    yes: 'Pakai sepatu bot atau alas kaki tahan air.',
    maybe: 'Pakai alas kaki yang aman kalau basah.',
    no: 'Sepatu biasa sudah cukup.',
  },
  coat: { yes: 'Pakai jaket tebal.', maybe: 'Jaket tipis atau sweter sudah cukup.', no: 'Tidak perlu pakai jaket.' },
  gloves: {
    yes: 'Pakai kupluk dan sarung tangan.',
    maybe: 'Kupluk dan sarung tangan bisa berguna.',
    no: 'Tidak perlu kupluk, syal, atau sarung tangan.',
  },
  shorts: {
    yes: 'Udara cukup hangat untuk kaus dan celana pendek.',
    maybe: 'Kaus dan celana pendek boleh saja, tetapi bawa jaket.',
    no: 'Udara terlalu dingin untuk kaus dan celana pendek.',
  },
  sunscreen: {
    yes: 'Pakai tabir surya.',
    maybe: 'Pakai tabir surya jika lama di luar.',
    no: 'Tidak perlu tabir surya.',
  },
  sunglasses: {
    yes: 'Bawa kacamata hitam.',
    maybe: 'Kacamata hitam mungkin berguna.',
    no: 'Tidak perlu kacamata hitam.',
  },
  watering: {
    yes: 'Siram tanaman jika tanahnya kering.',
    maybe: 'Cukup siram sedikit saja.',
    no: 'Biar hujan saja yang menyiram tanaman.',
  },
  windows: {
    yes: 'Sebaiknya jendela tetap ditutup.',
    maybe: 'Tutup jendela jika Anda pergi.',
    no: 'Jendela boleh dibiarkan terbuka.',
  },
  windscreen: {
    yes: 'Bersiaplah mengerik es di kaca mobil.',
    maybe: 'Kaca mobil mungkin berlapis es.',
    no: 'Kaca mobil diperkirakan bebas es.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Pakai mantel tebal, kupluk, dan sarung tangan.',
  cold: 'Pakai sweter dan jaket tebal.',
  cool: 'Pakai jaket atau sweter.',
  mild: 'Baju lengan panjang atau jaket tipis sudah cukup.',
  warm: 'Pakai kaus saja sudah cukup.',
  hot: 'Pakai baju yang tipis dan longgar, dan bawa air minum.',
};

const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'beraktivitas di luar',
  walking: 'jalan-jalan',
  running: 'lari',
  cycling: 'bersepeda',
  motorbike: 'naik motor',
  hiking: 'mendaki',
  sport: 'berolahraga di luar',
  picnic: 'piknik',
  barbecue: 'barbeku',
  camping: 'berkemah',
  beach: 'pergi ke pantai',
  swimming: 'berenang di luar',
  sailing: 'berlayar',
  watersports: 'berperahu',
  surfing: 'berselancar',
  fishing: 'memancing',
  skiing: 'bermain ski',
  kite: 'bermain layang-layang',
  drone: 'menerbangkan drone',
  stargazing: 'melihat bintang',
  driving: 'berkendara',
  gardening: 'bekerja di luar',
  painting: 'pekerjaan luar yang perlu waktu kering',
  spraying: 'menyemprot',
  laundry: 'menjemur',
  carWash: 'mencuci kendaraan',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'ada peringatan resmi',
  thunder: 'ada potensi petir',
  ice: 'jalan bisa berlapis es',
  fog: 'berkabut',
  heat: 'terlalu panas',
  cold: 'terlalu dingin',
  calm: 'anginnya terlalu lemah',
  cloud: 'awannya terlalu tebal',
  dark: 'langit gelap',
  light: 'langit masih terang',
  rainAfter: 'setelahnya berpotensi hujan',
};

const QUALITIES: Record<Quality, string> = {
  warm: 'panas',
  cold: 'dingin',
  wet: 'banyak hujan',
  dry: 'kering',
  windy: 'berangin',
  calm: 'tenang',
  sunny: 'cerah',
  cloudy: 'berawan',
  fine: 'bagus cuacanya',
};

const TURNS: Partial<Record<Quality, string>> = { warm: 'menghangat', wet: 'lebih basah', fine: 'membaik' };

const RATINGS = { good: 'cocok', fair: 'kurang ideal', poor: 'tidak cocok' };

const more = ({ quality, gap }: Comparison) =>
  quality ? `${maybe`${gap} `}lebih ${QUALITIES[quality]}` : 'hampir sama';

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `Cuacanya ${RATINGS[rating]} untuk ${ACTIVITIES[activity]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `Untuk ${ACTIVITIES[activity]}, sebaiknya ${hours}.`,
  bestTime: ({ activity, when }) => `Waktu terbaik untuk ${ACTIVITIES[activity]} adalah ${when}.`,
  extreme: ({ quality, when, best, figure }) =>
    `${when}, yang paling ${QUALITIES[quality]} adalah ${best} (${figure}).`,
  turn: ({ quality, isFound, when }) =>
    `${when} cuaca diperkirakan ${isFound ? 'mulai' : 'belum akan'} ` +
    `${TURNS[quality] ?? `lebih ${QUALITIES[quality]}`}.`,
  compareTimes: (sides) =>
    `${sides.when} ${more(sides)}: ${sides.figure}, sedangkan ${sides.other} ${sides.otherFigure}.`,
  comparePlaces: (sides) =>
    `${sides.when} ${sides.place} ${more(sides)} ${sides.quality ? 'daripada' : 'dengan'} ${sides.other}: ` +
    `masing-masing ${sides.figure} dan ${sides.otherFigure}.`,
};
