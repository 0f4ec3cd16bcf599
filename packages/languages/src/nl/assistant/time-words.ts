import type { TimeWords } from '../../assistant/lexicon';

const WEEKDAYS = ['maandag', 'dinsdag', 'woensdag', 'donderdag', 'vrijdag', 'zaterdag', 'zondag'];
/** "De nacht van vrijdag op zaterdag" is one night, and Friday's. */
const NIGHTS = WEEKDAYS.map((day, index) => `nacht van ${day} op ${WEEKDAYS[(index + 1) % WEEKDAYS.length]}`);
/** "Vannacht" is the night gone by as well as the one to come. */
export const LAST_NIGHT = 'vannacht (|veel |hard |nog )(geregend|gevroren|gesneeuwd|geonweerd|gestormd)';

export const timeWords: TimeWords = {
  numbers: `0 nul, 1 (een|n|enen)?, 2 twee(|ën), 3 drie(|ën), 3 (|een )paar, 3 enkele, 4 vier(|en), 5 (vijf|vijven), 6 zes(|sen), 7 zeven(|en), 8 acht(|en),
    9 negen(|en), 10 tien(|en), 11 (elf|elven), 12 (twaalf|twaalven), 13 dertien, 14 veertien, 15 vijftien, 16 zestien, 17 zeventien,
    18 achttien, 19 negentien, 20 twintig, 30 dertig, 40 veertig, 50 vijftig, 60 zestig, 70 zeventig, 80 tachtig, 90 negentig`,
  multipliers: '100 honderd, 1000 duizend',
  ordinals: `1 eerste?, 2 tweede, 3 derde, 4 vierde, 5 vijfde, 6 zesde, 7 zevende, 8 achtste, 9 negende, 10 tiende, 11 elfde, 12 twaalfde,
    13 dertiende, 14 veertiende, 15 vijftiende, 16 zestiende, 17 zeventiende, 18 achttiende, 19 negentiende, 20 twintigste, 30 dertigste`,
  unitsFirst: true,
  days: `0 (vandaag|vndg|heden|rest van de dag|van(morgen|ochtend|middag|avond|nacht|voormiddag|namiddag)), 1 (morgen|morge|mrgn), 2 overmorgen`,
  weekdays: `1 (maandag|op ma), 2 (dinsdag|op di), 3 (woensdag|op wo), 4 (donderdag|op do), 5 (vrijdag|vr), 6 (zaterdag|op za), 7 zondag,
    ${NIGHTS.map((night, index) => `${index + 1} ${night}`).join()}`,
  months: `1 januari, 1 jan?, 2 (februari|feb), 3 (maart|mrt), 4 (april|apr), 5 mei, 6 juni, 7 juli, 8 (augustus|aug),
    9 (september|sep|sept), 10 (oktober|okt), 11 (november|nov), 12 (december|dec)`,
  holidays: `101 nieuwjaar(|sdag), 214 valentijn(|sdag), 427 koningsdag, 504 dodenherdenking, 505 bevrijdingsdag, 1031 halloween, 1101 allerheiligen, 1111 sint maarten,
    1205 (sinterklaas|pakjesavond), 1224 kerstavond, 1225 ((|witte )kerst|kerstmis|(|eerste )kerstdag), 1226 tweede kerstdag, 1231 (oud en nieuw|oud(|e)jaar(|sdag|savond)|jaarwisseling)`,
  dateOrder: 'dayFirst',
  parts: {
    earlyHours: 'vroege (uren|uurtjes), nanacht',
    morning:
      'morgen?, s(| )(morgens|ochtends), in de morgen, ochtend, van(morgen|ochtend|voormiddag), voormiddag, ochtendspits, ontbijt, vroeg?',
    midday: 'tussen de middag, (rond|over|op) de middag, middaguur, lunch, lunch(tijd|pauze)',
    afternoon: 'middag, s(| )middags, van(|na)middag, namiddag, na (school|de middag|de lunch)',
    evening: 'avond, s(| )avonds, vanavond, vooravond, avond(spits|eten), etenstijd, na (het werk|werktijd|het eten)',
    night: `nacht, s(| )nachts, vannacht, ${NIGHTS.join()}`,
    daytime: 'overdag',
  },
  namedHours: '24 middernacht',
  clockShifts: `-30 half, 15 kwart (over|na), -15 kwart voor,
    -40 tien voor half, -35 vijf voor half, -25 vijf over half, -20 tien over half`,
  timeUnits: {
    second: 'seconde(|n)',
    minute:
      'minuut, minuten, minuutje, min, 15 (|een )kwartier(|tje), 30 (|een )half(| )uur(|tje), 45 drie kwartier, 90 anderhalf uur',
    hour: 'uur, uurtje, 6 uren?',
    day: 'dag, 3 dagen?, 3 binnenkort, daags(|e), 7 wekelijks(|e)',
    week: 'week, weken',
    month: 'maand, 1 maandelijks',
    year: 'jaar, jaren',
  },
  periods: {
    now: 'nu, momenteel, op (dit|het) (moment|ogenblik), (huidig|huidige|actueel|actuele)?, (regent|sneeuwt|waait|stormt|hagelt|onweert|miezert)?',
    soon: 'zo(| )(meteen|dadelijk|direct), dadelijk, gaat (het|t) zo',
    later: 'later, straks, strakjes, seffens',
    weekend: 'weekend, weekeinde, eind(|e) van de week',
    workweek: 'werkweek, school(| )week, doordeweeks, door de week',
    dayAfter: 'dag (erna|daarna|erop|daarop|nadien)',
    past: `gisteren, gister, eergisteren, onlangs, daarnet, vroeger,
      ${LAST_NIGHT}`,
    beyond: `(de|deze|komende|volgende|mooie|hete|natte|strenge|zachte) (lente|zomer|herfst|winter), (voor|na)jaar, pasen, paas(dag|weekend), pinksteren, hemelvaart, carnaval,
      moederdag, vaderdag, (zomer|herfst|mei|paas)vakantie,
      (voorjaars|krokus|kerst)vakantie, bouwvak, vierdaagse, prinsjesdag, goede vrijdag`,
  },
  links: {
    this: 'deze, dit, (|aan)komend(|e), aanstaande, <aanstaande, a s, eerstkomende, huidige',
    next: '(|eerst)volgend(|e), <vooruit',
    last: 'vorig(|e), afgelopen, verleden, voorbije',
    hence: 'over, binnen, over (ongeveer|zon), <later, <vanaf nu',
    ago: '<geleden',
    from: 'vanaf, van?, na',
    until: 'tot, tot (en met|aan), t m, tm',
    between: 'tussen',
    and: 'en, of, dan, vs, en (in|voor|op)',
    clock: 'om, rond, tegen, omstreeks, om (ongeveer|een uur of), rond een uur of, <uur, <u?',
    am: '<a m',
    pm: '<p m',
    minutesPast: 'over, na',
    minutesTo: 'voor?',
    date: 'de?, op de, <(e|de|ste)',
    not: 'niet, in plaats van, ipv',
    pastTense: 'was (het|er), (wat|hoe) was, waren er, geregend, gesneeuwd, gevroren, regende, sneeuwde, viel, geweest',
  },
};
