import type { WeatherWords } from '../../assistant/lexicon';

const IT_IS = '(is it|it be|it get|itll be|it (going to|gonna) (be|get))';
const NEED = '(need|bring|wear|take|pack) (|a |my |a light |a heavy |a warm |a winter )';
/** Alone, "wetter" is German for weather. */
const WETTER = '(be|is|it|get|getting|any) wetter, wetter than';
const WARMER = 'warmer, hotter, milder';
const COLDER = 'colder, cooler, chillier';
const WARMING = '(warm|heat)(|ing) up';
const COOLING = 'cool(|ing) (down|off)';

export const weatherWords: WeatherWords = {
  topics: {
    weather: `*weather, weather news, weather(man|forecast|report|wise), (the|hows) whether, wether, forecast(|ed|ing), (how is|hows) it (out|outside), climate?, conditions?, outlook?, meteorolog*, wx,
      (it|day) like?, (it|day) looking like?, (hows|how is) it (going to|gonna) be?, how will it be?, its pleasant?, it (going to|gonna) be like?, it be like?, it looking?, shaping up?, (hows|how is|how does) … (look|looking)?, what does … like?, like out(|side|doors),
      (nice|lovely|pleasant|bad|fine|beautiful|nasty|miserable) (out|outside|outdoors), (it|be|stay) (nice|pleasant|fine)?,
      (nice|lovely|pleasant|beautiful) day?, nicer?, nicest day?, (best|better|worst) day?`,
    temperature: 'temperature?, temp?, degrees?, thermometer?, how many degrees?, ',
    high: 'high?, (|the )max(|imum)?, (highest|peak|top) temp(|erature), how (hot|warm) (will it|does it|is it going to) get',
    low: 'low?, minimum?, (lowest|min) temp(|erature), how (cold|low) (will it|does it|is it going to) (get|go|drop)',
    feelsLike:
      'feels like?, it feel(| like)?, real(| )feel, wind(| )chill, heat index, (apparent|perceived|felt) temp(|erature)',
    hot: `${IT_IS} (hot|warm), hot?, warm?, warmth?, heat?, mild?, temperate?, balmy, boiling?, scorch(ing|er), sweltering, roasting?, toasty?,
      heat(| )wave, warmer?, hotter?, milder?, warmest, hottest?, mildest, ${WARMING}?`,
    cold: `${IT_IS} cold, cold?, chilly, chill?, (be|it|stay|get|how|too) cool?, nippy, frigid, brisk?, cold (snap|spell|wave|front), colder?,
      cooler?, chillier, coldest, coolest?, chilliest, ${COOLING}?`,
    rain: `rain(|y|ing|ed|ier|iest|fall|storm|drop), shower(|y)?, drizzl(e|y|ing), downpour, pour(|ing)?, precip(|itation),
      wet?, ${WETTER}, wettest, soaked?, drenched?, sprinkl(e|ing)?, monsoon, (chuck|bucket|tip|piss)(|ing|ping) (it |)down`,
    dry: 'dry?, drier?, driest, rain free, without rain',
    snow: 'snow(|y|ing|ed|ier|iest|fall|storm|flake), snow (storm|shower), flurries, blizzard, sleet(|ing), slush(|y), shovel?, snow(| )plow?',
    thunder:
      'thunder(|y|ing|storm|shower), (thunder|electrical|lightning|t) storm, lightning, hail?, (it|to) hail, hail(ing|storm)',
    storm: 'storm(|y|ing), (a|tropical) depression?, squall',
    fog: 'fog(|gy), mist(|y), haze?, hazy',
    frost:
      'frost(|y), (cover|protect|bring in) (my|the|our) plant, (is it|it be) freezing, freez(e|ing)?, (below|above|under) (freezing|zero), sub(| )zero',
    ice: 'ice?, icy, black ice, slippery, slick?, road conditions, freezing rain, ice storm',
    sun: `sun?, sunny, sunni(er|est), sun(| )shine, sunlight?, (clear|blue) sk(y|ies), (be|it|stay) (clear|bright)?, sk(y|ies)?,
      sun (out|shining), clearer?, clearest?`,
    cloud:
      'clear(|ing) up?, brighten up?, cloud?, cloud(y|ier|iest|iness), cloud cover(|age), overcast, gloomy?, gr(e|a)y?, dull?, dreary',
    wind: 'wind?, wind(y|ier|iest|iness), wind(| )(speed|direction|strength|factor), breez(e|y|ier), blustery, blowy, gale',
    gusts: 'gust(|y|ing|iest)',
    calm: 'calm(|er|est)?, windless',
    humidity: 'humid(|ity), muggy, sticky?, damp?, moisture?, clammy',
    uv: 'ultra(| )violet, (strong|intense) (is |will |)the sun, sun (be |)strong(|est), sun (strength|index)',
    sunrise:
      'sun(| )rise, sun(| )up, sun (|going to )(come|comes|coming|be) up, sun (going to rise|rising), (get|gets|getting) light, daybreak, dawn?, first light',
    sunset: `sun(| )set, sun(| )down, sun (go|goes|going|going to go) down, sun (going to set|setting), (get|gets|getting|be|it) dark,
      nightfall, dusk?, twilight?, golden hour`,
    daylight:
      'daylight?, day length, length of (|the )day, hours of (|day)light, how long is the day, midnight sun, polar (night|day)',
    air: 'air quality, quality of (|the )air, air?, (|air )pollution, polluted, smog(|gy), smoky?, ozone?, particulate*',
    pollen: 'pollen, hay(| )fever, allerg(y|ies|en)?, ragweed',
    warnings: `warning?, alerts?, (an|any) alert?, advisor(y|ies)?, (weather|storm|heat|flood|wind|snow|tornado) (warning|alert|advisory|advisories|watch),
      (severe|extreme|dangerous) weather, hurricane, tornado(|es)?, typhoon?, cyclone?, flood(|ing)?`,
    beaufort: 'force?, wind force',
    lacking: `tide?, (|the )(high|low) tide, radar?, (rain|weather) (radar|map), satellite (image|picture|view)?, air pressure?, (atmospheric|barometric) pressure,
      pressure?, barometer, dew(| )point, visibility?, waves?, wave height, swell?, (surf|ski|snow) report, surf forecast, the surf?, eclipse?, moon?, moon(| )(phase|rise|set), (full|new) moon,
      (sea|water|ocean|lake) temp(|erature), (warm|cold) is the (sea|water|ocean|lake), snow depth, deep is the snow, aurora (borealis|forecast),
      northern lights, rainbow?, record (high|low|heat), (normal|typical|usual|average) for, for (this|the) time of (|the )year, avalanche?, (sand|dust)(| )storm, wildfire?, rip current, fire danger`,
  },
  gear: {
    umbrella: 'umbrella, brolly',
    raincoat:
      'rain(| )(coat|jacket|gear|boot|wear), waterproof?, wellies, wellingtons, galoshes, slicker?, poncho?, anorak',
    coat: `${NEED}(coat|jacket|sweater|jumper|hoodie), coat?, overcoat, jacket?, sweater?, jumper?, hoodie?, fleece?, parka,
      cardigan?, sweat(| )shirt?, layers?, warm clothes, (wrap|bundle) up?, windbreaker`,
    gloves: 'glove?, mitten?, scarf?, beanie?, hat?, thermals, boots?, (snow|winter) (boot|shoe)',
    shorts: 'shorts?, sandal?, t(| )shirt?, short sleeve?, flip flop?, sundress, skirt?, tank top?, top down?',
    clothes:
      'wear?, wearing?, dress?, outfit?, cloth(es|ing)?, what (to|should i) pack, pants?, trousers?, jeans?, long sleeve?',
    sunscreen: 'sun(| )(screen|block|cream|lotion|burn|burnt|burned|tan|protection|hat), spf, tan(|ning)?',
    sunglasses: 'sun(| )glasses?, shades?, sunnies',
    watering:
      'water(|ing) (|the |my |our )(plant|garden|lawn|grass|flower|tomatoes|veg|vegetable|yard)?, watering?, sprinkler?',
    windows: 'window?, air (|out )the (house|room|flat)?',
    windscreen: 'wind(screen|shield)?, scrape?, de(| )ice(|r), defrost (|the |my )car',
  },
  activities: {
    outdoors: `(go|going|get|be|being|head|day) (out|outside|outdoors), (sit|eat|play|stay|time) (outside|outdoors),
      outdoor (activity|activities|event|party|wedding),
      outing, playground, zoo, photography, photo(| )shoot, sightseeing, (to|at|in) the park`,
    walking: 'walk(|ing), stroll, walk (the|my) dog',
    running: 'run(|ning), jog(|ging), marathon, (exercise|work out|train) (outside|outdoors)',
    cycling: 'cycl(e|ing), bik(e|ing), bicycle, bike ride, (a|to) ride',
    motorbike: 'motor(bike|cycle), scooter, moped',
    hiking: 'hik(e|ing), trek(|king), climb(|ing), hill walking',
    sport:
      '(|play |playing )(tennis|golf|football|soccer|cricket|baseball|basketball|volleyball|padel|pickleball|sport), golfing',
    picnic: 'picnic',
    barbecue: 'barbe(c|q)ue, bbq, grill(|ing), cookout, bonfire, campfire',
    camping: 'camp(|ing), tent',
    beach: 'beach, sunbath(e|ing), seaside',
    swimming: 'swim(|ming)',
    sailing: 'sail(|ing), yacht, dinghy',
    watersports: 'kayak(|ing), canoe(|ing), paddl(e|ing), paddle(| )board(|ing), boat(|ing), rowing',
    surfing: '(|wind|kite|wind |kite )surf(|ing), kiteboarding',
    fishing: 'fishing, angling, to fish',
    skiing: 'ski(|ing), snowboard(|ing), sled(|ding|ging)',
    kite: '(|fly a |fly my |flying a )kite',
    drone: '(|fly |flying |fly a |fly my |flying a |flying my )drone',
    stargazing: 'star(| )gaz(e|ing), (see|watch) (|the |any )stars, stars, meteor shower, telescope, milky way',
    driving: 'driv(e|ing), road trip, roads',
    gardening:
      'garden(|ing), mow(|ing), (mow|cut) (the|my) (lawn|grass), yard work, paint (the|my) (fence|house|shed|deck), work outside',
    laundry: 'laundry, washing, (dry|hang|hang out) (|my |the )(clothes|sheets), clothes(| )line',
    carWash: '(wash|washing|clean) (|the |my )car, car(| )wash',
  },
  asks: {
    when: 'when, (what|which) (time|hour), how soon, how long (until|till|before)',
    whichDay: `(which|what) day(|s), (best|better|worst|nicest) day`,
    starts: 'start(|ing), begin(|ning), arrive, coming, on (the|its) way, ever',
    stops: `stop(|ping), clear(|ing) up, brighten up, end, ease(| off| up), let up, (die|calm) down, (till|until) when, how long, finish, go away`,
    byHour: 'hourly, hour by hour, by (|the )hour, breakdown, throughout the day',
    above: 'above, over, exceed, top, hit, reach, <or (more|higher|above)',
    below: 'below, under, <or (less|lower|below)',
    minus: 'minus, negative, <below zero',
    howMuch:
      'how much, how many (inches|mm|cm|(milli|centi)met(re|er)s), amount, accumulat(e|ion), total, how (heavy|hard)',
    best: 'best, best day, nicest(| day), ideal, optimal',
    most: `most, (warm|hott|mild|cold|cool|chilli|wett|dri|raini|snowi|sunni|cloudi|clear|windi|calm|gusti|strong|high|heavi)est, peak, worst, worst day`,
    least: 'least, lowest, lightest, weakest, worst, worst day',
    more: `more, ${WARMER}, ${COLDER}, ${WARMING}, ${COOLING}, ${WETTER}, (dri|raini|sunni|cloudi|clear|bright|windi|breezi|calm|strong|high|nic|bett)er,
      better day, improve, worse`,
    less: 'less, lower, weaker, worse',
    than: 'than, wetter than, compar(e|ed|ison)(| to| with), versus, vs, difference',
    suitable: `(can|could|should|shall|may) (i|we|you|the kids), (i|we) (can|could|should), good, ok, okay, alright, fine, safe, suitable, nice,
      decent, perfect, great, enough, too, worth, wise, able to, recommend, good night for, do (i|we) need to, what is a good`,
    outside: 'outside, outdoor(|s), out?, out there',
    why: 'why, why not, how come, how so, what makes you, explain, are you sure',
    followUp: '(what|how) about, and (for|in|on|at), instead, same (for|in)',
  },
  units: {
    metric: 'centigrade, metric, (in|degrees) c',
    imperial: 'far(|h)enheit, imperial, (in|degrees) f',
    kmh: 'kilomet(re|er)s (per|an) hour',
    mph: 'miles (per|an) hour',
    ms: 'met(re|er)s (per|a) second',
    kn: 'knot, kts',
    millimetres: 'mm, cm, (milli|centi)met(re|er)',
    inches: 'inch(|es), how many inches',
    degrees: 'degree, degrees, percent',
  },
};
