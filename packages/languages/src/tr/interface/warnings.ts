import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Resmî uyarılar',
  dateAndTime: (date, time) => `${date} ${time}`,
  until: (end) => `Bitiş: ${end}`,
  from: (start) => `Başlangıç: ${start}`,
  untilFurtherNotice: 'İkinci bir duyuruya kadar',
  more: (count) => `${count} uyarı daha`,
  severities: { minor: 'Hafif', moderate: 'Orta', severe: 'Şiddetli', extreme: 'Çok şiddetli' },
  whatToDo: 'Ne yapmalı',
  issuedBy: (issuer) => `Yayımlayan: ${issuer}`,
  original: 'Uyarının aslını aç',
  none: 'Yürürlükte resmî uyarı yok.',
  notCovered: 'Burası için resmî uyarılar alınamıyor. Yerel meteoroloji kurumuna bakın.',
  missing: 'Resmî uyarılar kontrol edilemedi.',
  checking: 'Resmî uyarılar kontrol ediliyor…',
  checkAgain: 'Yeniden kontrol et',
};
