import type { ForecastPhrases } from '../../en/interface/forecast';

export const forecast: ForecastPhrases = {
  changePlace: 'تغيير المكان',
  refresh: 'تحديث التوقعات',
  updated: (time) => `آخر تحديث ${time}`,
  altitude: (height) => `الارتفاع ${height}`,
  savedAt: (time) => `توقعات حُفظت الساعة ${time}`,
  savedOn: (date, time) => `توقعات حُفظت في ${date} الساعة ${time}`,
  failed: 'تعذّر تحميل التوقعات',
  expired: 'انتهت مدة التوقعات المحفوظة',

  comma: '، ',
  feelsLike: 'المحسوسة',
  humidity: 'الرطوبة',
  wind: 'الرياح',
  gusts: 'الهبّات',
  precipitation: 'الهطول',
  high: 'العظمى',
  low: 'الصغرى',
  chance: 'احتمال الهطول',
  force: 'قوة الرياح',

  week: 'توقعات 7 أيام',
  shortToday: 'اليوم',
  restOfToday: 'بقية اليوم',
  hours: 'التوقعات بالساعة',
  noHours: 'لا توجد توقعات بالساعة لهذا اليوم.',
  dry: 'بلا أمطار',
  allDay: 'طوال اليوم',
  mainly: (condition, span) => `${condition}، خصوصًا ${span}`,

  nextTwoHours: 'الساعتان القادمتان',
  now: 'الآن',
  staysDry: 'لا أمطار خلال الساعتين القادمتين.',
  minutes: { one: 'دقيقة', two: 'دقيقتين', few: '# دقائق', other: '# دقيقة' },
  rain: {
    name: 'مطر',
    starts: (minutes) => `يبدأ المطر بعد نحو ${minutes}.`,
    stops: (minutes) => `يتوقف المطر بعد نحو ${minutes}.`,
    continues: 'يستمر المطر خلال الساعتين القادمتين.',
  },
  snow: {
    name: 'ثلج',
    starts: (minutes) => `يبدأ تساقط الثلج بعد نحو ${minutes}.`,
    stops: (minutes) => `يتوقف تساقط الثلج بعد نحو ${minutes}.`,
    continues: 'يستمر تساقط الثلج خلال الساعتين القادمتين.',
  },
  rainSoonMissing: 'توقعات المطر للساعتين القادمتين غير متاحة الآن.',

  hazards: 'يستحق الانتباه',
  notOfficial: 'بحسب التوقعات، وليس تحذيرًا رسميًا.',

  source: 'بيانات الطقس:',
  derived: 'أرقام كل يوم ورموزه محسوبة من بيانات المصدر لكل ساعة.',
};
