import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'خذ معك مظلة.', maybe: 'خذ مظلة احتياطًا.', no: 'لن تحتاج إلى مظلة.' },
  raincoat: { yes: 'ارتدِ ما يقيك المطر.', maybe: 'خذ معطف مطر احتياطًا.', no: 'لن تحتاج إلى ملابس للمطر.' },
  coat: { yes: 'ارتدِ معطفًا دافئًا.', maybe: 'تكفي سترة خفيفة.', no: 'لن تحتاج إلى معطف.' },
  gloves: { yes: 'تدفّأ جيدًا بقبعة وقفازات.', maybe: 'قد تفيدك القبعة والقفازات.', no: 'لا حاجة إلى ملابس الشتاء.' },
  shorts: {
    yes: 'الجو مناسب للملابس الصيفية.',
    maybe: 'تصلح الملابس الصيفية مع سترة احتياطية.',
    no: 'الجو أبرد من أن تلبس ملابس صيفية.',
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
    maybe: 'أغلق النوافذ إن لم تكن قريبًا منها.',
    no: 'يمكنك ترك النوافذ مفتوحة.',
  },
  windscreen: {
    yes: 'توقّع صقيعًا على زجاج السيارة.',
    maybe: 'قد يتجمد زجاج السيارة.',
    no: 'لا يُتوقع أن يتجمد زجاج السيارة.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'ارتدِ معطفًا شتويًا وقبعة وقفازات.',
  cold: 'ارتدِ كنزة ومعطفًا دافئًا.',
  cool: 'ارتدِ سترة أو كنزة.',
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

const RATINGS = { good: 'مناسب', fair: 'ليس مثاليًا', poor: 'غير مناسب' };

const more = ({ quality, gap }: Comparison) => (quality ? `${QUALITIES[quality]}${maybe` بفارق ${gap}`}` : 'مشابه');

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `الجو ${RATINGS[rating]} ${ACTIVITIES[activity]}${maybe` بسبب ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `الجو مناسب ${ACTIVITIES[activity]} ${hours} فقط.`,
  bestTime: ({ activity, when }) => `أفضل وقت ${ACTIVITIES[activity]} هو ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${when}، يكون الطقس ال${QUALITIES[quality]} ${best}: ${figure}.`,
  compareTimes: (sides) =>
    `الطقس ${sides.when} ${more(sides)}: ${sides.figure}، مقابل ${sides.otherFigure} ${sides.other}.`,
  comparePlaces: (sides) =>
    sides.quality
      ? `الطقس في ${sides.place} ${sides.when} ${more(sides)}: ${sides.figure}، مقابل ${sides.otherFigure} في ${sides.other}.`
      : `الطقس ${sides.when} متقارب: ${sides.figure} في ${sides.place}، و${sides.otherFigure} في ${sides.other}.`,
};
