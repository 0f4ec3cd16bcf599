import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'خذ معك مظلة.', maybe: 'خذ مظلة احتياطًا.', no: 'لن تحتاج إلى مظلة.' },
  raincoat: { yes: 'ارتدِ ما يقيك المطر.', maybe: 'خذ معطف مطر احتياطًا.', no: 'لن تحتاج إلى ملابس للمطر.' },
  boots: { yes: 'ارتدِ حذاءً مقاومًا للماء.', maybe: 'اختر حذاءً يتحمل البلل.', no: 'يكفي حذاء عادي.' },
  coat: { yes: 'يُنصح بمعطف دافئ.', maybe: 'تكفي سترة خفيفة.', no: 'لا حاجة إلى معطف.' },
  gloves: { yes: 'تدفّأ جيدًا بقبعة وقفازات.', maybe: 'قد تفيدك القبعة والقفازات.', no: 'لا حاجة إلى ملابس الشتاء.' },
  shorts: {
    yes: 'الملابس الصيفية مناسبة.',
    maybe: 'تصلح الملابس الصيفية مع سترة احتياطية.',
    no: 'الملابس الصيفية لا تكفي، والأفضل أكمام طويلة.',
  },
  sunscreen: {
    yes: 'ضع واقي الشمس.',
    maybe: 'ضع واقي الشمس إن كنت ستطيل البقاء في الخارج.',
    no: 'لن تحتاج إلى واقي الشمس.',
  },
  sunglasses: { yes: 'خذ نظارتك الشمسية.', maybe: 'قد تفيدك النظارة الشمسية.', no: 'لن تحتاج إلى نظارة شمسية.' },
  watering: { yes: 'اسقِ النباتات إن كانت التربة جافة.', maybe: 'يكفي ريّ خفيف.', no: 'لا حاجة إلى الريّ، فالمطر يكفي.' },
  windows: {
    yes: 'الأفضل أن تُبقي النوافذ مغلقة.',
    maybe: 'يمكنك فتح النوافذ، لكن أغلقها قبل الخروج أو النوم.',
    no: 'يمكنك ترك النوافذ مفتوحة.',
  },
  windscreen: {
    yes: 'توقّع صقيعًا على زجاج السيارة.',
    maybe: 'قد يتجمد زجاج السيارة.',
    no: 'لا يُتوقع أن يتجمد زجاج السيارة.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'يُنصح بمعطف شتوي وقبعة وقفازات.',
  cold: 'يُنصح بكنزة ومعطف دافئ.',
  cool: 'يُنصح بسترة أو كنزة.',
  mild: 'تكفي ملابس خفيفة بأكمام طويلة.',
  warm: 'يكفي قميص بأكمام قصيرة.',
  hot: 'ارتدِ ملابس خفيفة وفضفاضة، وخذ معك ماء.',
};

/** Each with the preposition "for". */
const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'للخروج',
  walking: 'للمشي',
  running: 'للجري',
  cycling: 'لركوب الدراجة',
  motorbike: 'لركوب الدراجة النارية',
  hiking: 'للمشي الجبلي',
  sport: 'للرياضة في الخارج',
  picnic: 'للنزهة',
  barbecue: 'للشواء',
  camping: 'للتخييم',
  beach: 'للذهاب إلى الشاطئ',
  swimming: 'للسباحة',
  sailing: 'للإبحار',
  watersports: 'لركوب القوارب',
  surfing: 'لرياضات الرياح',
  fishing: 'لصيد السمك',
  skiing: 'للتزلج',
  kite: 'لتطيير طائرة ورقية',
  drone: 'لتطيير الدرون',
  stargazing: 'لرصد النجوم',
  driving: 'للقيادة',
  gardening: 'للعمل في الخارج',
  painting: 'لأعمال الدهان والصبّ',
  spraying: 'للرش',
  laundry: 'لنشر الغسيل',
  carWash: 'لغسل السيارة',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'التحذير الرسمي',
  thunder: 'العواصف الرعدية',
  ice: 'خطر الجليد',
  fog: 'الضباب',
  heat: 'الحر',
  cold: 'البرد',
  calm: 'ضعف الرياح',
  cloud: 'الغيوم',
  dark: 'الظلام',
  rainAfter: 'المطر المتوقع لاحقًا',
  light: 'ضوء النهار',
};

const QUALITIES: Record<Quality, string> = {
  warm: 'أعلى حرارة',
  cold: 'أكثر برودة',
  wet: 'أكثر مطرًا',
  dry: 'أقل مطرًا',
  windy: 'أشد رياحًا',
  calm: 'أهدأ رياحًا',
  sunny: 'أكثر صفاءً',
  cloudy: 'أكثر غيومًا',
  fine: 'أفضل',
};

const TURNS: Record<Quality, string> = {
  warm: 'ترتفع الحرارة',
  cold: 'تنخفض الحرارة',
  wet: 'تزداد الأمطار',
  dry: 'تتراجع الأمطار',
  windy: 'تشتد الرياح',
  calm: 'تهدأ الرياح',
  sunny: 'تصفو السماء',
  cloudy: 'تزداد الغيوم',
  fine: 'يتحسن الطقس',
};

const EXTREMES: Record<Quality, string> = {
  warm: 'أعلى حرارة',
  cold: 'أبرد طقس',
  wet: 'أكثر الأمطار',
  dry: 'أقل الأمطار',
  windy: 'أقوى رياح',
  calm: 'أهدأ رياح',
  sunny: 'أصفى جو',
  cloudy: 'أكثر الغيوم',
  fine: 'أفضل طقس',
};

const RATINGS = { good: 'مناسب', fair: 'ليس مثاليًا', poor: 'غير مناسب' };

const more = ({ quality = 'fine', gap }: Comparison) => `${QUALITIES[quality]}${maybe` بفارق ${gap}`}`;

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `الجو ${RATINGS[rating]} ${ACTIVITIES[activity]}${maybe` بسبب ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `أنسب فترة ${ACTIVITIES[activity]} هي ${hours}.`,
  bestTime: ({ activity, when }) => `أفضل وقت ${ACTIVITIES[activity]} هو ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${EXTREMES[quality]} ${when}: ${best} (${figure}).`,
  turn: ({ quality, isFound, when }) => `${isFound ? '' : 'لا '}يُتوقع أن ${TURNS[quality]} ${when}.`,
  compareTimes: (sides) =>
    sides.quality
      ? `الطقس ${sides.when} ${more(sides)}: ${sides.figure}، مقابل ${sides.otherFigure} ${sides.other}.`
      : `لا فرق يُذكر: ${sides.when} ${sides.figure}، و${sides.other} ${sides.otherFigure}.`,
  comparePlaces: (sides) =>
    sides.quality
      ? `الطقس في ${sides.place} ${sides.when} ${more(sides)}: ${sides.figure}، ` +
        `مقابل ${sides.otherFigure} في ${sides.other}.`
      : `الطقس ${sides.when} متقارب: ${sides.figure} في ${sides.place}، و${sides.otherFigure} في ${sides.other}.`,
};
