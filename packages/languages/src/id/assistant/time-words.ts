import type { TimeWords } from '../../assistant/lexicon';

const DAY = '(|hari |hr )';
const MONTH = '(|bulan |bln )';
/** A meal alone is no time. */
const AROUND = '(saat|pas|jam|waktu|ketika|menjelang|setelah|habis|abis)';
const FRIDAY_PRAYERS = '(jumatan|(salat|solat|sholat|shalat) jumat)';
const NIGHT = '(malam|malem|mlm)';

export const timeWords: TimeWords = {
  numbers: `0 (nol|kosong), 1 satu, 2 dua, 3 tiga, 3 (beberapa|bbrp), 4 empat, 5 lima, 6 enam, 7 tujuh, 8 (delapan|lapan), 9 sembilan, 10 sepuluh, 11 sebelas,
    12 dua(| )belas, 13 tiga(| )belas, 14 empat(| )belas, 15 lima(| )belas, 16 enam(| )belas, 17 tujuh(| )belas, 18 delapan(| )belas, 19 sembilan(| )belas,
    100 seratus, 1000 seribu`,
  multipliers: '10 puluh, 100 ratus, 1000 ribu',
  ordinals: '1 pertama?',
  days: `0 ((hari|hr|har|hri)(| )(ini|ni)|sisa hari ini), 1 (besok|bsk|bsok|besok hari|esok|esok hari|besuk), 2 (|besok |esok )lusa, 3 tulat`,
  // A night is named for the day that follows it: "malam Minggu" is Saturday's.
  weekdays: `1 (${DAY}(senin|senen)|malam selasa), 2 (${DAY}selasa|malam rabu), 3 (${DAY}(rabu|rebo)|malam kamis), 4 (${DAY}(kamis|kemis)|malam jumat),
    5 (${DAY}jumat|malam sabtu|${FRIDAY_PRAYERS}), 6 (${DAY}(sabtu|saptu)|${NIGHT} minggu|malming), 7 (${DAY}(minggu|ahad)|malam senin)`,
  months: `1 ${MONTH}(januari|jan), 2 ${MONTH}(februari|pebruari|feb), 3 ${MONTH}maret, 4 ${MONTH}(april|apr),
    5 ${MONTH}mei, 6 ${MONTH}juni, 7 ${MONTH}juli, 8 ${MONTH}(agustus|agu|agt),
    9 ${MONTH}(september|sep|sept), 10 ${MONTH}(oktober|okt), 11 ${MONTH}(november|nopember|nov), 12 ${MONTH}desember, 12 des?`,
  holidays: `101 tahun baru, 214 valentine, 421 hari kartini, 817 (hari kemerdekaan|tujuh belasan|agustusan), 1031 halloween, 1224 malam natal, 1225 (|hari )natal,
    1231 (malam tahun baru|akhir tahun)`,
  dateOrder: 'dayFirst',
  parts: {
    earlyHours: 'dini(| )hari, subuh, sahur',
    morning: `pagi, pagi (hari|pagi), pagi2, pg, ${AROUND} sarapan, berangkat (kerja|sekolah|kantor),
      (habis|abis|setelah|bada|bakda) subuh, jalan pagi`,
    midday: `siang, siang hari, tengah hari, makan siang?, ${AROUND} makan siang, (zuhur|dzuhur|duhur|dhuhur|lohor), ${FRIDAY_PRAYERS}`,
    afternoon: `sore, sore hari, petang, (asar|ashar), pulang (kerja|sekolah|kantor),
      (habis|abis|setelah|bada|bakda) (zuhur|dzuhur|duhur|asar|ashar), jalan sore`,
    evening: `makan malam?, ${AROUND} makan malam, (|habis |abis |setelah |selepas )(magrib|maghrib), isya, tarawih`,
    night: `${NIGHT}, malam hari, semalaman, malam (senin|selasa|rabu|kamis|jumat|sabtu), ${NIGHT} minggu, malming`,
    daytime: 'sepanjang siang',
  },
  namedHours: '24 tengah malam',
  clockShifts: '-30 (setengah|stengah|stgh), 15 <(lewat|lebih) seperempat, -15 <kurang seperempat',
  timeUnits: {
    second: 'detik',
    minute: 'menit, mnt, 15 seperempat jam, 30 setengah jam, 90 satu setengah jam',
    hour: 'jam, 1 sejam',
    day: 'hari, hr, 1 sehari, 7 ((|dalam )(seminggu|sepekan)|mingguan|sepanjang minggu)',
    // With no count or link, "minggu" is Sunday.
    week: 'pekan, (minggu|mgg)?',
    month: 'bulan, 1 (sebulan|bulanan)',
    year: 'tahun, 1 setahun',
  },
  periods: {
    now: `sekarang, skrg, skrng, skr, saat ini, kini, detik ini, terkini?, sedang?, masih?, lagi?, lg?,
      skrang, skg, sekarang ini, sekarang juga, saat ini juga`,
    soon: '(sebentar|bentar) lagi, segera, waktu dekat',
    later: 'nanti, ntar, entar, nnti, tar, nnt',
    weekend: 'akhir (pekan|minggu), weekend, wiken',
    workweek: 'hari (kerja|sekolah), minggu (kerja|sekolah)',
    dayAfter: 'besoknya, keesokan(| hari)(|nya), (|se)hari (setelah|sesudah)nya',
    past: 'kemar(in|en), kmrn, kemarin (lusa|dulu), semalam, tadi malam, tempo hari',
    beyond: `musim (hujan|kemarau|panas|semi|gugur), kemarau, pancaroba, lebaran, idul (fitri|adha), ramad(|h)an,
      bulan puasa, imlek, nyepi, waisak, musim (penghujan|salju|pancaroba), libur sekolah, cap go meh, maulid,
      isra miraj, galungan`,
  },
  links: {
    this: 'selama, <ini, <ni, (nanti|ntar|entar|nnti), <(nanti|ntar)',
    next: '<(depan|dpn), <ke(| )depan(|nya), <mendatang, <(berikut|selanjut)nya, <yang akan datang',
    last: '<(|yang )lalu, <(kemarin|kemaren), <terakhir',
    hence: 'dalam, dlm, <lagi, <lg, <kemudian, <dari (sekarang|hari ini)',
    ago: '<silam',
    from: 'dari, dr, mulai, sejak, setelah, sesudah, habis, abis',
    until: 'sampai, sampe, smp, hingga, s d, sebelum',
    between: 'antara',
    and: 'dan, atau, ato, serta, sama, ama, vs, daripada, dibanding(|kan), dan di',
    clock: 'jam, pukul, pkl, jm, <(wib|wita|wit)',
    am: '',
    pm: '',
    minutesPast: '<lewat',
    minutesTo: '<kurang',
    date: 'tanggal, tgl',
    not: 'bukan',
    pastTense: 'tadi, barusan',
  },
  easterDays: '-2 jumat agung, 0 (|hari )paskah, 39 kenaikan (isa|isa almasih|yesus), 49 pentakosta',
};
