import type { WeatherWords } from '../../assistant/lexicon';

const IT_IS = '(ist es|wird es|wirds|ists|bleibt es)';
const WARMER = '(w(ä|ae)rmer|heißer|milder)';
const COLDER = '(k(ä|ae)lter|k(ü|ue)hler|abkühlen|abkühlung|kühlt)';
const WARMEST = '(w(ä|ae)rm|heiße|milde)ste(|n|r)';
const COLDEST = '(k(ä|ae)lte|kühl)ste(|n|r)';
const CLEARING = '(aufklaren|klart|aufreißen|reißt|auflockern|lockert|aufheitern)';

export const weatherWords: WeatherWords = {
  topics: {
    weather: `*wetter, wetter*, wetta, wetter(bericht|vorhersage|lage|prognose|aussichten|nachrichten|liste), witterung, vorhersage, voraussage?, prognose?,
      aussichten?, klima?, meteorolog*, wie (wird es|wirds), wie (ist es|ists) in?, wie (wird|werden) (das|der|die)?, sch(ö|oe)n?, schöne(r|n) tag?, sch(ö|oe)ner?, sch(ö|oe)nste(|n)?,
      beste(|r) tag?, angenehm?, ungemütlich?, wechselhaft`,
    temperature:
      'temperatur?, temperaturen, außentemperatur, lufttemperatur, temp?, grad?, gradzahl, wie(| )viel(|e) grad, thermometer?',
    high: `höchst(temperatur|wert), tageshöchst*, höchst und?, (höchste|maximale) temperatur, maximaltemperatur, maximum?, maximal?, wie (warm|heiß) (wird es|wirds)`,
    low: `tiefst(temperatur|wert), tiefst und?, (tiefste|niedrigste|minimale) temperatur, (minimal|mindest)temperatur, minimum?, wie kalt (wird es|wirds)`,
    feelsLike: 'gef(ü|ue)hlt?, gef(ü|ue)hlte temperatur, fühlt (es sich|sichs|sich)?, windchill, hitzeindex',
    hot: `${IT_IS} (warm|heiß), warm?, heiß?, hitze?, hitzewelle, mild?, sommerlich, tropennacht, ${WARMER}?, ${WARMEST}?`,
    cold: `${IT_IS} (kalt|kühl|frisch), kalt?, kälte?, k(ü|ue)hl?, frisch?, (eis|sau|arsch|bitter|schweine)kalt, eisig, kälte(welle|einbruch), kaltfront,
      ${COLDER}?, ${COLDEST}?`,
    rain: `regen, regn*, regnet, regnets, regnen, regnerisch, verregnet, geregnet, (stark|dauer|platz|land|sprüh|niesel)regen, regen(schauer|fall|fälle|wolken|guss),
      niesel*, nieselt, schauer, niederschl(a|ae)g, nass?, nasser?, nasseste(|n|r), wolkenbruch, schüttet?, schütten?, schifft, pisst?, tröpfel(t|n), gießt es, pladdert`,
    dry: 'trocken?, trockener?, trockenste(|n|r), regenfrei, niederschlagsfrei, ohne regen, regenpause',
    snow: 'schnee, schnei(en|t|ts), geschneit, verschneit, neuschnee, schnee(fall|regen|schauer|sturm|treiben|gestöber|flocken|matsch), schnee*?, graupel*, flocken?, weiße weihnacht(|en)',
    thunder: 'gewitter*, gewittert, gewittrig, donner(|n|t), blitz(|e|en|t)?, hagel*, hagelt, gehagelt',
    storm: 'sturm, st(ü|ue)rm(t|en|isch), unwetter, sturmtief, orkan',
    fog: 'nebel, neb(|e)lig, (hoch|boden|früh)nebel, dunst(|ig), diesig',
    frost:
      'frost, frostig, bodenfrost, frostfrei, (|ge)frier(t|en)?, (friert es|frierts), gefrierpunkt, minusgrad, minustemperatur, unter null, raureif',
    ice: 'glatt?, glatteis, gl(ä|ae)tte, (straßen|eis|schnee|reif)glätte, spiegelglatt, blitzeis, eisregen, gefrierende(r|n) regen, rutschig, vereist?, streuen?',
    sun: `sonne?, sonnig, sonniger, sonnigste(|n|r), sonnen(schein|stunden|tag), scheint die sonne, sonne schein(t|en), heiter?, himmel?, (blauer|klarer) himmel,
      wolkenlos, sternenklar, (es|nacht|himmel) klar?, klar (sein|bleiben|werden)?`,
    cloud: `wolke?, wolken, wolkig, wolkiger, wolkendecke, bew(ö|oe)lk*, bedeckt?, trüb?, grau?, ${CLEARING}?`,
    wind: 'wind, windig, windiger, windigste(|n|r), woher (kommt|weht) der wind, wind(geschwindigkeit|richtung|verhältnisse), (gegen|rücken|seiten)wind, windet, brise, weht?, wehen?, föhn?, bise?',
    gusts: 'b(ö|oe)en, böe, böig, (wind|sturm|orkan|spitzen)b(ö|oe)e(|n)',
    calm: 'windstill, flaute?',
    humidity: 'luftfeucht(e|igkeit), feuchtigkeit?, feucht?, schw(ü|ue)l?, drückend?',
    uv: 'ultraviolett, uv (strahlung|belastung|wert), (stark|intensiv) ist die sonne, sonnen(|ein)strahlung',
    sunrise:
      'sonnenaufgang, sonne (|… )(auf|aufgeht|aufgehen|aufgegangen), morgen(dämmerung|grauen), tagesanbruch, (wird es|wirds|wann ist es) (|… )hell',
    sunset:
      'sonnenuntergang, sonne (|… )(unter|untergeht|untergehen|untergegangen), (|abend)dämmerung, dämmert, (wird es|wirds|wann ist es) (|… )dunkel, (goldene|blaue) stunde',
    daylight:
      'tageslicht?, tageslänge, wie lang(|e) (ist der tag|(ist|bleibt) es (|… )hell), mitternachtssonne, polar(nacht|tag)',
    air: 'luft(qualit(ä|ae)t|güte|verschmutzung|belastung|werte), luft?, feinstaub, smog, ozon',
    pollen: 'pollen*, *pollen, heuschnupfen, allergi(e|ker)?, ambrosia, gräser?, birke?',
    warnings: `warnung?, gewarnt?, (wetter|unwetter|sturm|hitze|gewitter|glätte|hochwasser|frost|orkan)(warnung|alarm), warn(lage|stufe), extremwetter,
      hurrikan?, tornado?, taifun?, wirbelsturm, hochwasser?, überschwemmung?, sturmflut`,
    beaufort: 'windst(ä|ae)rke, beaufortskala',
    lacking: `ebbe, flut?, gezeiten, tide?, niedrigwasser, radar?, (regen|wetter|niederschlags)(radar|karte), satellitenbild, luftdruck, barometer, taupunkt, sichtweite, die sicht?,
      wellen?, wellen(höhe|gang), seegang, mond(phase|aufgang|untergang), (voll|neu)mond, (wasser|meeres|see)temperatur, (warm|kalt) ist (das wasser|das meer|der see|die ostsee|die nordsee),
      schnee(höhe|lage|decke|fallgrenze), schnee liegt, (polar|nord)licht, regenbogen?, (hitze|kälte|temperatur)rekord, (die|diese) jahreszeit, lawine*, saharastaub, biowetter`,
  },
  gear: {
    umbrella: 'regenschirm, schirm?, knirps?',
    raincoat:
      'regen(jacke|mantel|hose|zeug|sachen|kleidung|klamotten|cape|poncho|schutz|stiefel|ausrüstung), gummistiefel, matschhose, wasserdicht?, friesennerz',
    coat: '*jacke?, *mantel?, winter(jacke|mantel), pull(i|over)?, hoodie?, sweatshirt?, fleece?, parka?, anorak, weste?, warm anziehen, warme (kleidung|sachen|klamotten)',
    gloves:
      'handschuh?, fäustling?, *mütze?, schal?, hut?, stiefel?, (winter|schnee)(stiefel|schuh|anzug|sachen), lange unterhose, thermounterwäsche',
    shorts:
      'shorts?, kurze(|n|r) hose?, sandale?, (t|tee)(| )shirt?, kurzärm(|e)lig, flip(| )flops?, kleid?, sommer(kleid|sachen)',
    clothes:
      'an(|zu)ziehen?, zieh(|e|t) (ich|man)?, tragen?, kleidung?, kleiden?, klamotten?, outfit?, hose?, jeans?, was (soll|muss) ich (|ein)packen',
    sunscreen:
      'sonnen(creme|milch|schutz|brand|blocker|hut|spray|öl), sonnenschutz(mittel|creme), lichtschutzfaktor, lsf, eincremen?',
    sunglasses: 'sonnenbrille?',
    watering: 'gießen?, (|be)wässern?, rasen sprengen, rasensprenger?',
    windows: 'fenster?, dachfenster?, lüften?',
    windscreen: '(windschutz|auto|front)scheibe?, scheibe?, (|frei|eis)kratzen?, eiskratzer, enteisen',
  },
  activities: {
    outdoors: `raus(| )gehen, nach draußen, draußen (sitzen|essen|spielen|feiern|frühstücken), frische luft, ausflug, spielplatz, zoo, biergarten, gartenparty, gartenfest,
      open air, fotografieren, in den park, terrasse`,
    walking: 'spazier*, gassi, hunderunde, mit dem hund, zu fuß, walken',
    running: 'jogg*, laufen, laufrunde, marathon',
    cycling: 'rad, fahrrad, (|fahr)rad(fahren| fahren|tour), radeln, radl, velo, rennrad, (|mountain)bike(|n)',
    motorbike: 'motorrad(|fahren|tour), moped, roller, töff',
    hiking: 'wander(|n|ung|tour|tag), bergtour, bergsteigen, klettern',
    sport:
      '(tennis|golf|fußball|volleyball|beachvolleyball|basketball|padel)(| spielen| zu spielen|spielen), golfen, kicken, sport (machen|treiben), draußen (sport|trainieren)',
    picnic: 'picknick',
    barbecue: 'grill, grillen, angrillen, grillieren, grill(party|fest)',
    camping: 'zelt, zelten, camp(en|ing)',
    beach: 'strand, sonnenbad(|en), ans meer',
    swimming: 'schwimmen, baden, freibad, bade(|see), baggersee',
    sailing: 'segel(|n|törn|boot)',
    watersports: 'kajak, kanu, paddeln, rudern, sup, boot, boots(tour|fahrt)',
    surfing: '(|wind|kite)surfen, kiten',
    fishing: 'angeln, fischen',
    skiing: 'ski, s(k|ch)i(fahren|laufen|tour), snowboard, langlauf, rodeln, schlitten',
    kite: 'drachen(| steigen|steigen)',
    drone: 'drohne',
    stargazing: 'sterne, sternenhimmel, sternschnuppe, teleskop, milchstraße, perseiden',
    driving: 'auto(fahren| fahren|fahrt), mit dem auto, straßenverhältnisse',
    gardening: 'garten, gartenarbeit, gärtnern, rasen(| )mähen, mähen, hecke schneiden, (zaun|fassade) streichen',
    laundry: 'w(ä|ae)sche, wäsche(leine|ständer), trocknen',
    carWash: 'auto(| |zu )waschen, waschen, autowäsche, wasch(anlage|straße)',
  },
  asks: {
    when: 'wann, (|um )wie(| )viel uhr, welche(|r) (uhrzeit|zeit), wie lange noch bis',
    whichDay: 'welche(r|m|n) tag, welche(|n) tage(|n), (beste|schönste|schlechteste)(|r) tag',
    starts:
      'anfangen, fängt, fängts, beginn(t|en), einsetzen, kommt ein, im anmarsch, in sicht, (|das )nächste mal, endlich',
    stops: `aufh(ö|oe)r(en|t), h(ö|oe)rt, hörts, endet, vorbei, nachlassen, lässt, abflauen, flaut, legt sich, bis wann, wie lang(|e), verzieht, löst sich, regenpause, ${CLEARING}`,
    byHour: 'stündlich, stundenweise, stunde für stunde, (tages|stunden)verlauf, verlauf',
    above: '(ü|ue)ber, übersteig(t|en), erreich(t|en), knacken, <oder mehr',
    below: 'unter, <oder weniger',
    minus: 'minus, <unter null',
    howMuch: 'wie(| )viel, wie(| )viele (millimeter|mm|zentimeter|cm|liter), menge, insgesamt',
    best: 'beste(|n|r|s), (beste|schönste)(|r) tag, sch(ö|oe)nste(|n), ideal, optimal, am ehesten',
    most: `meiste(|n), ${WARMEST}, ${COLDEST}, (nasse|trocken|sonnig|windig|stärk|höch|schlechte)ste(|n|r), schlechteste(|r) tag`,
    least: 'wenigste(|n), (niedrig|schwäch|gering|schlechte)ste(|n|r), schlechteste(|r) tag',
    more: `mehr, ${WARMER}, ${COLDER}, (nass|trocken|sonnig|wolkig|windig|stärk|höh|sch(ö|oe)n|bess|schlecht)er, bessert, besserung`,
    less: 'weniger, niedriger, schwächer, schlechter',
    than: 'als, vergleich(|e|en), verglichen, unterschied, gegenüber, vs',
    suitable: `(kann|könnte|soll|sollte|darf) (ich|man), (können|könnten|sollen|sollten) (wir|die kinder), gut, gute(|r|s|n), ok, okay, geeignet, eignet, passt, passend, taugt,
      lohnt, sicher, genug, möglich, perfekt, empfiehlst, ratsam, sinnvoll, reicht, besser, sieht man, zu sehen`,
    outside: 'draußen, im freien, vor der tür, raus?, außen?',
    why: 'warum, wieso, weshalb, warum nicht, wie kommt (das|es), bist du sicher',
    followUp:
      'was ist mit, wie (ist es|ists|stehts|steht es|wärs) mit, wie (siehts|sieht es|schauts|schaut es)(| aus| … aus), und (für|in), stattdessen',
  },
  units: {
    metric: 'metrisch, grad c',
    imperial: 'grad f',
    kmh: 'stundenkilometer, kilometer(|n) pro stunde',
    mph: 'meilen pro stunde',
    ms: 'meter(|n) pro sekunde',
    kn: 'knoten',
    millimetres: 'mm, cm, (milli|zenti)meter, liter',
    inches: 'zoll, inch',
    degrees: 'grad, prozent',
  },
};
