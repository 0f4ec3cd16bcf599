import type { Examples } from '../../assistant/language';

export const examples: Examples = {
  'هل تتجاوز الحرارة 20 درجة هذا الأسبوع': 'temperature:>20 Mon-Sun',
  'هل ستمطر غدًا؟': 'rain Tue',
  'بكرة في مطر بالرياض': 'rain Tue @Riyadh',
  'الجو عامل ايه النهاردة في اسكندرية': 'weather Mon @Alexandria',
  'واش غادي تطيح الشتا غدا فكازا': 'rain Tue @Casablanca',
  'شو الطقس بعد بكرا ببيروت': 'weather Wed @Beirut',
  'شلون الجو باجر الساعة ٧ ونص الصبح': 'weather Tue 07:30',
  'كم درجة الحرارة بعد ساعتين': 'temperature Mon 11:20',
  'الطقس في الأيام الثلاثة القادمة': 'weather Mon-Wed',
  'الطقس نهاية الأسبوع في القاهرة': 'weather Fri-Sat @Cairo',
  'الطقس في الرابع عشر من مايو الساعة الخامسة مساء': 'weather Fri 17:00',
  'ما هو أبرد يوم هذا الأسبوع': 'cold:most Mon-Sun',
  'هل غدا أحر من اليوم': 'hot:more Tue, Mon',
  'ينفع أنشر الغسيل يوم الخميس': 'laundry Thu',
  'ألبس إيه بكرة': 'clothes Tue',
  'هل ستمطر غدا؟ > وفي دبي؟ > والرياح؟': 'wind Tue @Dubai',
  'الطقس في بلوربفيل': 'unknown_place',
  'كيف كان الطقس أمس': 'out_of_range',
  شكرًا: 'small_talk',
  'شغل أغنية المطر': 'declined',
};
