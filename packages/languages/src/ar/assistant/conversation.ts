import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';
import { FALLS } from './forecast-sentences';

const NOTES: Record<Note, string> = {
  greeting: 'أهلًا وسهلًا! ماذا تود أن تعرف عن الطقس؟',
  thanks: 'على الرحب والسعة!',
  farewell: 'إلى اللقاء!',
  agreement: 'هل من سؤال آخر عن الطقس؟',
  help:
    'اسألني عن المطر والحرارة والرياح والشمس وجودة الهواء والتحذيرات، هنا أو في أي مدينة، للأيام السبعة القادمة. ' +
    'وأخبرك أيضًا بما تلبسه وبأفضل وقت للخروج.',
  declined: 'عذرًا، أستطيع المساعدة في أمور الطقس فقط.',
  lacking: 'عذرًا، ليست لديّ هذه المعلومة. يمكنني إخبارك عن المطر والحرارة والرياح والشمس وجودة الهواء والتحذيرات.',
  complaint: 'آسف لذلك. قد تخطئ التوقعات وقد أخطئ أنا، فجرّب أن تسأل بصيغة أخرى.',
  accuracy: 'وهي أدق ما تكون ليومين أو ثلاثة.',
  someSun: 'تظهر الشمس أحيانًا.',
  noSun: 'لا تكاد الشمس تظهر.',
  overLand: 'بياناتي عن الرياح فوق اليابسة فقط، ولا تشمل الأمواج.',
  noHail: 'تساقط البَرَد مستبعد.',
  maybeHail: 'لا يُستبعد تساقط البَرَد.',
  noSnowDepth: 'لا أعرف سماكة الثلج على المنحدرات.',
  warningsNotCovered: 'لا تصلني التحذيرات الرسمية لهذا المكان، فراجع هيئة الأرصاد المحلية.',
  pollenNotCovered: 'ليست لديّ توقعات لحبوب اللقاح في هذا المكان.',
  warningsUnavailable: 'يتعذر التحقق من التحذيرات الرسمية حاليًا.',
  airUnavailable: 'يتعذر الحصول على بيانات الهواء وحبوب اللقاح حاليًا.',
  forecastUnavailable: 'يتعذر الحصول على توقعات حديثة لهذا المكان. حاول بعد قليل.',
  nearestTown: 'هذه أقرب بلدة متوفرة لديّ.',
  townsOnly: 'لديّ توقعات للمدن والبلدات، لا للجبال ولا للمناطق الواسعة. جرّب بلدة قريبة.',
  placeOffline: 'أنت غير متصل، لذا أجيب عن أماكنك المحفوظة فقط.',
  dry: 'لا أمطار.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `تغطي التوقعات 7 أيام فقط، من الآن حتى ${last}.`,
  partly: ({ last }) => `هذا هو المتاح، فالتوقعات تغطي 7 أيام فقط، حتى ${last}.`,
  missing: ({ when }) => `لا تتضمن التوقعات هذه المعلومة ${when}.`,
  unknownPlace: ({ name }) => `لا أعرف مكانًا باسم «${name}». جرّب مدينة أكبر قريبة منه.`,
  source: ({ name, updated }) => `أعتمد على التوقعات${maybe` الصادرة عن ${name}`}، وآخر تحديث لها ${updated}.`,
  otherLanguage: ({ languages }) => `عذرًا، لم أفهم. أجيب عن أسئلة الطقس بهذه اللغات: ${languages}.`,
  offline: ({ when }) => `أنت غير متصل، لذا أعتمد على التوقعات المحفوظة ${when}.`,
  summaryTitle: ({ weekday, place }) => `${weekday} في ${place}`,
  summaryWarning: ({ kinds }) => `${kinds}.`,
  summarySky: ({ sky, temperature }) => `${sky}، والحرارة ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${FALLS[what]} ${isLikely ? 'مرجحة' : 'محتملة'}${maybe` ${hours}`}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `رياح بقوة ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'وغدًا؟',
  andWeekend: 'وفي نهاية الأسبوع؟',
  andWind: 'وماذا عن الرياح؟',
  rain: 'هل ستمطر؟',
  temperature: 'كم درجة الحرارة؟',
  clothes: 'ماذا ألبس؟',
  sunscreen: 'هل أحتاج إلى واقي الشمس؟',
  rainStops: 'متى يتوقف المطر؟',
  umbrellaToday: 'هل أحتاج إلى مظلة اليوم؟',
  weatherTomorrow: 'كيف الطقس غدًا؟',
  weatherWeekend: 'كيف الطقس في نهاية الأسبوع؟',
  frostTonight: 'هل يوجد صقيع الليلة؟',
  windToday: 'كيف الرياح اليوم؟',
  bestDayOut: 'ما أفضل يوم للمشي؟',
  warnings: 'هل توجد تحذيرات جوية؟',
};
