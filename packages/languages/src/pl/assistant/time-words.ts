import type { TimeWords } from '../../assistant/lexicon';

const ORDINAL_STEMS =
  `pierwsz drugi trzeci czwart piąt szóst siódm ósm dziewiąt dziesiąt jedenast dwunast trzynast czternast
  piętnast szesnast siedemnast osiemnast dziewiętnast dwudziest`.split(/\s+/);
const ordinalsIn = (endings: string) => ORDINAL_STEMS.map((stem, index) => `${index + 1} ${stem}${endings}`).join(', ');

/** „Noc z piątku na sobotę” is Friday's night. From Monday's. */
const NIGHTS = [
  'z poniedziałku na wtorek',
  'z wtorku na środę',
  'ze środy na czwartek',
  'z czwartku na piątek',
  'z piątku na sobotę',
  'z soboty na niedzielę',
  'z niedzieli na poniedziałek',
];

/** „Czy” means "or" between two days. Elsewhere it opens a question, and must not part a day from its hour. */
const OR_WEEKDAYS = ['poniedziałek', 'wtorek', 'środ(a|ę)', 'czwartek', 'piątek', 'sobot(a|ę)', 'niedziel(a|ę)'].map(
  (day) => `czy (|w |we )${day}`,
);

export const SEASON_AHEAD = 'jak(a|ie) będzie (lato|zima|wiosna|jesień)';

/** It turns on the whole week. */
export const WINTER_CLOTHES_AWAY = '(|s)chować (|już )zimow(e|ą) (kurtki|kurtkę|rzeczy|ubrania|ciuchy|buty)';

export const timeWords: TimeWords = {
  // Hours are feminine ordinals („o siódmej”), which are listed as numbers so that they are never read as dates.
  numbers: `0 zero, 1 (jeden|jedna|jednego|jednej), 2 (dwa|dwie|dwóch|dwu), 3 (trzy|trzech|kilka|kilku|parę|paru),
    4 czter(y|ech), 5 pię(ć|ciu), 6 sześ(ć|ciu), 7 sied(em|miu), 8 (osiem|ośmiu), 9 dziewię(ć|ciu), 10 dziesię(ć|ciu),
    11 jedena(ście|stu), 12 dwunastu, 12 dwanaście, 13 trzyna(ście|stu), 14 czterna(ście|stu), 15 piętna(ście|stu),
    16 szesna(ście|stu), 17 siedemna(ście|stu), 18 osiemna(ście|stu), 19 dziewiętna(ście|stu), 20 dwudziestu,
    20 dwadzieścia, 30 trzydzie(ści|stu), 40 czterdzie(ści|stu), 50 pięćdziesi(ąt|ęciu), 60 sześćdziesi(ąt|ęciu),
    70 siedemdziesi(ąt|ęciu), 80 osiemdziesi(ąt|ęciu), 90 dziewięćdziesi(ąt|ęciu), 2 druga, ${ordinalsIn('(a|ej)')}`,
  multipliers: '100 (sto|stu), 1000 tysi(ąc|ące|ęcy)',
  ordinals: `${ordinalsIn('(y|ego)')}, 2 drugi, 3 trzeci, 30 trzydziest(y|ego)`,
  days: `0 (dziś|dzisiaj|dzisiejsz*|do końca dnia|reszt(a|ę) dnia), 1 (jutro|jutra|jutrem|jutrzejsz*),
    2 (pojutrze|po jutrze|pojutrza), 3 popojutrze, 0 (dzis(|iej|aj|ia|ioj)|dziaj|dzisiak),
    1 (jutr(|ze|u|oo)|jtr|juto|jurto), 2 (pojutsze|pojutrzu|pojutrz), 0 (jechać|iść) (dziś|dzisiaj), 1 czy jutro,
    2 czy pojutrze`,
  weekdays: `1 (poniedział(ek|ku|kiem)|poniedziałkow*|pon|pn), 2 (wtor(ek|ku|kiem)|wtorkow*|wt),
    3 (środ(a|ę|y|zie)|środow(y|e|a|ego)|śr), 4 (czwart(ek|ku|kiem)|czwartkow*|czw), 5 (piąt(ek|ku|kiem)|piątkow*|pt),
    6 (sobot(a|ę|y)|sobocie|sobotni*|sob), 7 (niedziel(a|ę|i)|niedzieln*|niedz|ndz),
    ${NIGHTS.map((night, index) => `${index + 1} ${night}`).join(', ')}, 2 wto, 3 śro, 5 (pią|piontek),
    6 (sb|sobotk(a|ę)), 7 (nd|niedzielk(a|ę)), 1 poniedz, 24 (połow(a|ie|ę)|środ(ek|ku)) tygodnia,
    47 drug(a|iej|ą) połow(a|ie|ę) tygodnia, 13 pierwsz(a|ej|ą) połow(a|ie|ę) tygodnia, 12 począt(ek|ku) tygodnia,
    ${OR_WEEKDAYS.map((day, index) => `${index + 1} ${day}`).join(', ')}`,
  months: `1 stycz(eń|nia|niu), 2 lut(y|ego|ym), 3 mar(zec|ca|cu), 4 kwie(cień|tnia|tniu), 5 maj(|u), 5 maja?,
    6 czerw(iec|ca|cu), 7 lip(iec|ca|cu), 8 sierp(ień|nia|niu), 9 wrze(sień|śnia|śniu), 10 październik(|a|u),
    11 listopad(|a|zie), 12 grud(zień|nia|niu)`,
  holidays: `101 nowy rok, 106 trzech króli, 214 walentynki, 308 dzień kobiet, 501 majówk(a|ę|i), 601 dzień dziecka,
    1031 halloween, 1101 wszystkich świętych, 1111 (święto|dzień) niepodległości, 1206 (w|na) mikołajki,
    1224 wigili(a|ę|i),
    1225 (boże narodzenie|bożego narodzenia|święta), 1231 sylwest(er|ra), 121 dzień babci, 122 dzień dziadka,
    526 dzień (matki|mamy), 623 dzień ojca, 1102 zaduszki, 1129 andrzejki`,
  easterDays: `0 wielkanoc*, 0 niedziel(a|ę) wielkanocn(a|ą),
    1 (lany poniedziałek|poniedziałek wielkanocny|śmigus dyngus), -2 wielki piątek, -1 wielk(a|ą) sobot(a|ę),
    -7 niedziel(a|ę) palmow(a|ą), -52 tłusty czwartek, 49 zielone świątki, 60 boż(e|ego) ciał(o|a)`,
  dateOrder: 'dayFirst',
  parts: {
    earlyHours: 'nad ranem, przed świtem, po północy, w środku nocy',
    earlyMorning: `wcześnie rano, wczesnym (rankiem|ranem|porankiem), z samego rana, od samego rana, skoro świt,
      (o|bladym) świ(cie|tem), o wschodzie słońca, raniutko, przed (pracą|szkołą|robotą),
      w drodze do (pracy|szkoły|przedszkola|roboty)`,
    morning: `rano, (z |od |)rana, ran(ek|kiem), poran(ek|ka|ku|kiem), porann*, przed południem, przedpołudni*,
      do południa, ranki, rankami, z rańca, ranka, przed obiadem`,
    midday: '(około|koło|okolicach) południa, (porze|czasie) (obiadu|lunchu|obiadowej), w środku dnia, samo południe',
    afternoon: 'po (południu|obiedzie|lunchu|szkole), popołudni*, popo(ł|łud), po poł, po (lekcjach|zajęciach)',
    lateAfternoon: `późn(ym|e) popołudni(em|e), pod wieczór, przed wieczorem, wczesnym wieczorem,
      po (pracy|robocie|przedszkolu), z (pracy|roboty), w drodze (do domu|powrotnej|z pracy), pod koniec dnia`,
    evening: `wiecz(ór|orem|ora|oru|orkiem), wieczorn*, o (zmierzchu|zachodzie słońca),
      po (kolacji|zmierzchu|zachodzie słońca), wieczor(y|ami|ek), wiecz, wieczur, przed snem`,
    night: 'po zmroku, wieczorem i w nocy, wieczór i noc',
    lateNight: `noc(|y|ą|e|ami), nocn*, nock(a|ę|i), do rana, ${NIGHTS.join(', ')},
      spać przy (otwartym|uchylonym) oknie, spać z (otwartym|uchylonym) oknem`,
    daytime: 'w ciągu dnia, za dnia, w dzień',
  },
  namedHours: '12 południe, 24 (o północy|północ), 24 północy?',
  clockShifts: '-30 (wpół|w pół|pół) do, 15 kwadrans po, -15 za kwadrans, 30 <i pół',
  timeUnits: {
    second: 'sekund(|ę|y)',
    minute: 'minut(|a|ę|y), min, 30 pół godziny, 90 półtorej godziny, 15 kwadrans',
    hour: 'godzin(|a|ę|y|ie|kę|ki), godz, h, 6 godzinach?, 24 najbliższ(ą|ej) dob(ę|y)',
    day: `dzień, dnia, dniu, dob(a|ę|y), 3 dni?, 3 dniach?, 7 tygodniow*, 14 długoterminow*, dniow(a|ą|ej),
      3 trzydniow*,
      5 pięciodniow*, 7 siedmiodniow*, 10 dziesięciodniow*, 14 dwutygodniow*`,
    week: `tydzień, tygodni(|a|u|e|em|ach), tyg, jak wygląda tydzień, ${WINTER_CLOTHES_AWAY}`,
    month: 'miesi(ąc|ąca|ącu|ące|ęcy), 1 miesięczn*',
    year: 'rok(|u), lat(|a|ach)',
  },
  periods: {
    now: `teraz, obecnie, aktualnie, w tej chwili, w tym momencie, na (tę|tą) chwilę,
      (aktualn|obecn|bieżąc)(a|e|y|ej)?, właśnie?, (pada|leje|świeci|wieje|sypie|grzmi|mży|kropi)?, tera, terz,
      w tej minucie, na teraz, akurat?`,
    soon: `zaraz, niedługo, wkrótce, niebawem, za (chwilę|moment), najbliższym czasie, w (|prze)ciągu godziny,
      lada (chwila|moment), za (chwilkę|momencik), zara, w najbliższej godzinie`,
    later: 'później, potem, a (potem|dalej|później), co dalej, po tym, następnie',
    weekend: `weekend*, weekend, łikend*, wekend*, (koniec|końcu|końcem) tygodnia,
      (wikend|łykend|weeknd|wknd|weekedn)*, długi weekend, jak wygląda weekend`,
    workweek: 'dni (robocze|powszednie), (tydzień|tygodniu) (robocz|szkoln)*, szkolny tydzień',
    dayAfter: `dzień później, (następnego|kolejnego) dnia, nazajutrz, następny dzień, kolejny dzień, dzień po,
      na drugi dzień`,
    past: 'wczoraj, wczorajsz*, przedwczoraj, niedawno, ostatnio, zeszłej nocy, ostatniej nocy, wczora',
    beyond: `lat(o|em), w (lecie|zimie), zim(a|ą|ę), wiosn(a|ą|ę), jesie(ń|nią), wakacje, ferie, ${SEASON_AHEAD}`,
  },
  links: {
    this: 'ten, ta, tę, tym, tej, tego, najbliższ*, bieżąc(ym|ego), nadchodząc*, obecnym, reszt(a|ę|y)',
    next: 'następn*, przyszł(y|a|ym|ego|ej|e), kolejn*',
    last: 'zeszł*, ostatni*, ubiegł*, minion*, poprzedni*',
    hence: 'za',
    ago: '<temu',
    from: 'od, po, począwszy od, z?',
    until: 'do, aż do, przed',
    between: 'między, pomiędzy',
    and: `i, a, oraz, albo, lub, niż, czy (jutro|pojutrze), ${OR_WEEKDAYS.join(', ')}`,
    clock: `o, około, koło, ok, (|o |około |koło |na )(godzinie|godz), (około|koło) godziny, na godzinę, na?,
      <do (pracy|szkoły|roboty|przedszkola), <do (przychodni|lekarza|dentysty|biura|kościoła|urzędu)`,
    am: '<rano, <nad ranem',
    pm: '<po południu, <wieczorem',
    minutesPast: 'po',
    minutesTo: 'za',
    date: `dnia, w dniu, <go, <(${ORDINAL_STEMS.join('|')}|trzydziest)ego`,
    not: 'nie, a nie, zamiast',
    pastTense: 'był(|a|o|y), spadł(|o|y), napadał(|o), ile było',
  },
};
