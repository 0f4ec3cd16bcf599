import type { TimeWords } from '../../assistant/lexicon';
import { IN } from './spellings';

// Each of these lies ahead or behind, as the verb says.
const ONE_DAY_OFF = '(कल|kal|kl)';
const TWO_DAYS_OFF = '(परसों|परसो|pars(o|on|oon|u))';
const THREE_DAYS_OFF = '(तरसों|नरसों|(t|n)ars(o|on))';

const WEEK = '(हफ़्त(ा|े|ों)|हफ़ते|सप्ताह|वीक|haft(a|e|on)|hapte|saptah|week)';
/** "In the daytime", but after a number, "within so many days". */
const IN_THE_DAY = `(दिन|din) ${IN}`;
const AFTER = '<(बाद|के बाद|पश्चात|baad|bad|ke baad|ke bad|k baad)';

export const timeWords: TimeWords = {
  numbers: `0 (शून्य|ज़ीरो|zero), 1 (एक|ek)?, 1.5 (डेढ़|dedh|derh|ded), 2 (दो|do), 2.5 (ढाई|अढ़ाई|dhai|dhaai), 3 (तीन|teen|tin), 3 (कुछ|चंद|kuch|kuchh)?,
    3 (दो तीन|do teen), 4 (चार|char|chaar|दो चार|तीन चार), 5 (पांच|पाच|p(a|aa)nch), 6 (छह|छः|छ|छे|छै|chhe|che|chah|chhah), 7 (सात|saat|sat), 8 (आठ|aath|ath),
    9 (नौ|nau), 10 (दस|das|dus), 11 (ग्यारह|gy(a|aa)ra(|h)), 12 (बारह|b(a|aa)ra(|h)), 13 (तेरह|terah), 14 (चौदह|chaudah), 15 (पंद्रह|पन्द्रह|pandra(|h)),
    16 (सोलह|solah), 17 (सत्रह|सतरह|satrah), 18 (अठारह|अट्ठारह|atharah), 19 (उन्नीस|unnis), 20 (बीस|bees), 21 इक्कीस, 22 (बाईस|बाइस), 23 (तेईस|तेइस),
    24 (चौबीस|chaubis), 25 (पच्चीस|pac(|c)his), 26 छब्बीस, 27 सत्ता(ई|इ)स, 28 (अट्ठा|अठा)(ई|इ)स, 29 (उनतीस|उन्तीस), 30 (तीस|tees), 31 (इकतीस|इकत्तीस),
    32 बत्तीस, 33 तैंतीस, 34 चौंतीस, 35 पैंतीस, 36 छत्तीस, 37 सैंतीस, 38 अड़तीस, 39 उनतालीस, 40 (चालीस|chalis), 41 इकतालीस, 42 बयालीस, 43 तैंतालीस,
    44 (चौवालीस|चवालीस), 45 पैंतालीस, 46 छियालीस, 47 सैंतालीस, 48 अड़तालीस, 49 उनचास, 50 (पचास|pachas), 51 इक्यावन, 52 बावन, 53 तिरपन, 54 चौवन,
    55 पचपन, 56 छप्पन, 57 सत्तावन, 58 अट्ठावन, 59 उनसठ, 60 साठ, 65 पैंसठ, 68 अड़सठ, 70 सत्तर, 72 बहत्तर, 75 पचहत्तर, 80 अस्सी, 85 पचासी, 90 नब्बे, 95 पंचानवे,
    2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten`,
  multipliers: '100 सौ, 1000 हज़ार',
  ordinals: '1 (पहली|p(e|a)hli)?, 2 दूसरी?, 3 तीसरी?, 4 चौथी?',
  days: `0 (आज|aaj|aj|टुडे|today|tonight|टुनाइट), 1 ${ONE_DAY_OFF}, 1 (आने वाल(ा|े) कल|टुमारो|tomorrow), 2 ${TWO_DAYS_OFF}, 3 ${THREE_DAYS_OFF}`,
  weekdays: `1 (सोमवार|सोम|मंडे|som(v|w)(a|aa)r|monday), 2 (मंगलवार|मंगल|ट्यूज़डे|mangal(v|w)(a|aa)r|tuesday), 3 (बुधवार|बुद्धवार|बुध|वेडनसडे|budh(v|w)(a|aa)r|wednesday),
    4 (गुर(ु|ू)वार|(बृ|वृ)हस्पति(|वार)|वीरवार|जुमेरात|थर्सडे|(guru|veer|vir|brihaspati)(v|w)(a|aa)r|thursday), 4 गुरु?, 5 (शुक्रवार|शुक्र|जुम(्म|)(ा|े)|फ़्राइडे|shukr(|a)(v|w)(a|aa)r|friday),
    6 (शनिवार|शनि|शनिचर|सैटरडे|s(|h)ani(v|w)(a|aa)r|saturday), 7 (रविवार|इतवार|संडे|सन्डे|(ravi|it)(v|w)(a|aa)r|sunday), 7 रवि?`,
  months: `1 (जनवरी|january|janvari|jan), 2 (फ़रवरी|february|farvari|feb), 3 (मार्च|march), 4 (अप्रैल|अप्रेल|april), 5 मई, 5 may?, 6 (जून|june), 7 (जुलाई|july), 8 (अगस्त|august),
    9 (सित(ं|म्)बर|september), 10 (अक्(टू|तू|टु)बर|october), 11 (नव(ं|म्)बर|november), 12 (दिस(ं|म्)बर|december)`,
  holidays: `101 (नए साल|नया साल|न्यू ईयर|naye saal), 113 (लोहड़ी|lohri), 114 (मकर संक्रांति|makar sankranti), 126 (गणतंत्र दिवस|republic day), 214 वैलेंटाइन(| डे),
    815 स्वतंत्रता दिवस, 1002 (गांधी जयंती|gandhi jayanti), 1225 (क्रिसमस|christmas)`,
  easterDays: '',
  dateOrder: 'dayFirst',
  parts: {
    earlyHours: 'तड़के, भोर, अलसुबह, (सुबह तड़के|तड़के सुबह), tadke, bhor',
    earlyMorning: '',
    morning:
      'सुबह, सुबह सुबह, सवेरे, सबेरे, प्रातः, प्रातःकाल, पूर्वाह्न, नाश्ते के (समय|वक्त), मॉर्निंग, sub(ah|ha|eh|h|a|he), sa(v|w)ere, morning',
    midday: 'मध्याह्न, लंच (टाइम|के समय), दोपहर के (भोजन|खाने), lunch time',
    afternoon: 'दोपहर(| बाद), दुपहर, दोपहरी, अपराह्न, तीसरे पहर, d(o|u)p(a|e|)h(a|e|)r(| baad), afternoon',
    lateAfternoon: '',
    evening:
      'शाम, सायं, सायंकाल, संध्या, डिनर, रात (के|का) (खाने|खाना|भोजन), (सूर्यास्त|काम|ऑफ़िस) के बाद, सांझ, (इ|ई)वनिंग, sh(a|aa)m, saam, evening',
    night: 'रात(| भर), रातभर, देर रात, रात्रि, नाइट, r(aa|a)t(| bhar), night, tonight, टुनाइट',
    lateNight: '',
    daytime: `${IN_THE_DAY}, दिन के (समय|वक्त|दौरान)`,
  },
  namedHours: '24 (आधी रात|मध्य(| )रात्रि|(aa|a)dhi r(aa|a)t)',
  clockShifts: '30 (साढ़े|साड़े|s(a|aa)(dh|d|rh)e), 15 (सवा|sa(v|w)a), -15 (पौने|पोने|p(au|o)ne)',
  timeUnits: {
    second: 'सेकंड, सेकेंड',
    minute: `मिनट, minute, min(|at|it), 30 (आध(ा|े) घंट(ा|े)|(aa|a)dh(a|e) ghant(a|e)), 45 पौन(|े) घंट(ा|े), 75 (सवा घंट(ा|े)|sa(v|w)a ghant(a|e))`,
    hour: 'घ(ं|ण्|न्)ट(ा|े|ों|ो), ghant(a|e|o|on), hour(|s)',
    day: `दिन, दिनों, दिनो, ${IN_THE_DAY}, दिवसीय, din, dino(|n), day(|s), 7 (साप्ताहिक|विस्तारित|weekly), 7 (आने वाले|आगामी) दिनों, 7 (aane|ane) (w|v)ale dino(|n)`,
    week: `${WEEK}, ${WEEK} (भर|bhar), 2 पखवाड़(ा|े)`,
    month: 'महीन(ा|े|ों), महिन(ा|े), माह, mah(i|ee)n(a|e), month, 1 मासिक',
    year: 'साल, वर्ष, saal',
  },
  periods: {
    now: `अभी, फ़िलहाल, इस (समय|वक्त|टाइम), आजकल, इन दिनों, (अब|वर्तमान|मौजूदा|करंट|ताज़ा)?, (हो|पड़|गिर|चल) रही?, बरस रह(ा|ी|े)?,
      abhi, abi, filh(a|aa)l, (is|iss) (samay|waqt|wakt|time), (aaj|aj)kal, (|right )now, (ab|current)?, (ho|pad|gir|chal) (rahi|rhi|ri)?`,
    soon: 'जल्द(| ही), जल्दी ही, (थोड़ी|कुछ) (देर|समय) (में|बाद), jald(| hi), (thodi|thori|kuch) der (me|mein|baad)',
    later: 'बाद में, b(aa|a)d (me|mein)',
    weekend: `वीक(ें|े|ए|एं)ड, वीक एंड, सप्ताहा(ं|न्)त, ${WEEK} के (अंत|आखिर), week(| )end`,
    workweek: 'कामकाजी दिन(|ों), वीकडेज़, weekdays',
    dayAfter: 'उसके (अगले|बाद वाले) दिन, uske (agle|baad wale) din',
    past: `${ONE_DAY_OFF}?, ${TWO_DAYS_OFF}?, ${THREE_DAYS_OFF}?, (बीते|बीता|बीते हुए|गुज़रे|पिछले) कल, (beete|bite) kal, हाल ही में,
      आज कल (से|के मुकाबले), (aaj|aj) kal (se|ke mukable), कल (के मुकाबले|की तुलना में) आज, kal ke mukable (aaj|aj), yesterday`,
    beyond: `दिवाली, दीवाली, दीपावली, होली, दशहर(ा|े), ईद, बकरीद, रमज़ान, नवरात्र(|ि), रक्षा(| )बंधन, जन्माष्टमी, छठ, करवा चौथ, गणेश चतुर्थी, शिवरात्रि, ईस्टर,
      (गर्मियों|सर्दियों|सावन|वसंत|बसंत) में, di(w|v)ali, holi, dussehra, eid, navratri, (garmiyo|sardiyo)(|n) (me|mein)`,
  },
  links: {
    this: 'इस, इसी, is, iss, isi, this',
    next: 'अगल(ा|े|ी), आने वाले, आगामी, नेक्स्ट, ag(|a)l(a|e|i), (aane|ane) (w|v)ale, next',
    last: 'पिछल(ा|े|ी), बीत(े|ी), गत, pich(|h)l(a|e|i), last',
    hence: `${AFTER}, <${IN}`,
    ago: '<पहले, <p(e|a)h(|e)le',
    from: `<(से|से लेकर|se|se lekar), ${AFTER}`,
    until: '<(तक|से पहले|के पहले|tak|tk|se p(e|a)h(|e)le)',
    between: '<(के बीच|के दरमियान|(ke|k) b(ee|i)ch)',
    and: 'और, या, तथा, व, एवं, अथवा, aur, or, ya',
    clock: '<(बजे|बजकर|बज कर|बजके|बज के|baje|bje|bajey|bajkar|bajke)',
    am: '<(am|a m|(ए|ऐ)(| )एम)',
    pm: '<(pm|p m|पी(| )एम)',
    minutesPast: '',
    minutesTo: '<(बजने में|bajne (me|mein))',
    date: '<(तारीख|तारिख|t(a|aa)r(i|ee)(kh|k))',
    not: '<(नहीं|नही|के बजाय|की जगह|nahi|nahin|nhi)',
    pastTense: 'था, थी, थे, थीं, हुई, हुयी, हुआ, गिरी, पड़ी, बरसा, कैसा रहा, tha, thi, hui, huyi, hua, giri, padi',
  },
};
