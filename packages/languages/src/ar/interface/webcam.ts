import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'مباشر',
  updatedAgo: { few: 'حُدّثت قبل # دقائق', other: 'حُدّثت قبل # دقيقة' },
  stale: (when) => `صورة قديمة – ${when}`,
  dateAndTime: (date, time) => `${date}، ${time}`,
  timeUnknown: 'الوقت غير معروف',
  away: (distance) => `على بُعد ${distance}`,
  noneNearby: 'لا توجد كاميرا قريبة',
  unavailable: 'تعذّر تحميل صورة الكاميرا',
  pictureOf: (title) => `صورة الكاميرا: ${title}`,
  addWebcam: 'إضافة كاميرا',
  timelapse: 'عرض مسرّع',
  noFrames: 'لا توجد صور حديثة لهذه الكاميرا',
  play: 'تشغيل',
  pause: 'إيقاف مؤقت',
  scrubber: 'وقت الصورة',
};
