import type { Activity, Feel, Gear, Obstacle, Quality } from '../../assistant/concepts';
import type { AdviceSentences, Comparison } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const GEAR: Record<Gear, { yes: string; maybe: string; no: string }> = {
  umbrella: { yes: 'Weź parasol.', maybe: 'Weź parasol na wszelki wypadek.', no: 'Parasol nie będzie potrzebny.' },
  raincoat: {
    yes: 'Przyda się coś nieprzemakalnego.',
    maybe: 'Weź ze sobą coś od deszczu.',
    no: 'Ubranie przeciwdeszczowe nie będzie potrzebne.',
  },
  boots: {
    yes: 'Potrzebne będą kalosze albo nieprzemakalne buty.',
    maybe: 'Lepiej wybrać buty, które nie przemokną.',
    no: 'Wystarczą zwykłe buty.',
  },
  coat: {
    yes: 'Potrzebna będzie ciepła kurtka lub płaszcz.',
    maybe: 'Przyda się lekka kurtka albo sweter.',
    no: 'Kurtka nie będzie potrzebna.',
  },
  gloves: {
    yes: 'Ubierz się ciepło, weź czapkę i rękawiczki.',
    maybe: 'Czapka i rękawiczki mogą się przydać.',
    no: 'Zimowe rzeczy nie będą potrzebne.',
  },
  shorts: {
    yes: 'Możesz ubrać się na letnio.',
    maybe: 'Letni strój wystarczy, ale weź coś na wierzch.',
    no: 'Letni strój lepiej sobie darować.',
  },
  sunscreen: {
    yes: 'Użyj kremu z filtrem.',
    maybe: 'Jeśli wychodzisz na dłużej, użyj kremu z filtrem.',
    no: 'Krem z filtrem nie będzie potrzebny.',
  },
  sunglasses: {
    yes: 'Weź okulary przeciwsłoneczne.',
    maybe: 'Okulary przeciwsłoneczne mogą się przydać.',
    no: 'Okulary przeciwsłoneczne nie będą potrzebne.',
  },
  watering: {
    yes: 'Podlej rośliny, jeśli ziemia jest sucha.',
    maybe: 'Wystarczy lekko podlać.',
    no: 'Podlewanie możesz sobie darować.',
  },
  windows: {
    yes: 'Lepiej zamknij okna.',
    maybe: 'Nie zostawiaj otwartych okien bez nadzoru.',
    no: 'Okna możesz zostawić otwarte.',
  },
  windscreen: {
    yes: 'Szykuj się na skrobanie szyb.',
    maybe: 'Szyby w aucie mogą zamarznąć.',
    no: 'Szyby w aucie nie powinny zamarznąć.',
  },
};

const CLOTHES: Record<Feel, string> = {
  freezing: 'Potrzebne będą zimowa kurtka, czapka i rękawiczki.',
  cold: 'Potrzebne będą sweter i ciepła kurtka.',
  cool: 'Przyda się kurtka albo sweter.',
  mild: 'Wystarczy długi rękaw albo lekka bluza.',
  warm: 'Wystarczy koszulka.',
  hot: 'Najlepsze będzie coś lekkiego i przewiewnego, weź też wodę.',
};

/** In the accusative, to follow „na”. */
const ACTIVITIES: Record<Activity, string> = {
  outdoors: 'spędzanie czasu na dworze',
  walking: 'spacer',
  running: 'bieganie',
  cycling: 'przejażdżkę',
  motorbike: 'motocykl',
  hiking: 'wędrówkę',
  sport: 'sport na dworze',
  picnic: 'piknik',
  barbecue: 'grilla',
  camping: 'biwak',
  beach: 'plażę',
  swimming: 'kąpiel pod gołym niebem',
  sailing: 'żagle',
  watersports: 'kajak czy łódkę',
  surfing: 'windsurfing i kitesurfing',
  fishing: 'ryby',
  skiing: 'narty czy sanki',
  kite: 'puszczanie latawca',
  drone: 'lot dronem',
  stargazing: 'oglądanie gwiazd',
  driving: 'jazdę samochodem',
  gardening: 'prace na zewnątrz',
  painting: 'takie prace',
  spraying: 'oprysk',
  laundry: 'suszenie prania na dworze',
  carWash: 'mycie samochodu',
};

const OBSTACLES: Record<Obstacle, string> = {
  warning: 'obowiązuje oficjalne ostrzeżenie',
  thunder: 'możliwe są burze',
  ice: 'może być ślisko',
  fog: 'przeszkodzi mgła',
  heat: 'za wysoka temperatura',
  cold: 'za zimno',
  calm: 'za słaby wiatr',
  cloud: 'za dużo chmur',
  dark: 'będzie ciemno',
  light: 'będzie za jasno',
  rainAfter: 'niedługo potem może padać',
};

const QUALITIES: Record<Quality, [more: string, most: string]> = {
  warm: ['cieplej', 'najcieplej'],
  cold: ['chłodniej', 'najzimniej'],
  wet: ['więcej opadów', 'najwięcej opadów'],
  dry: ['mniej opadów', 'najmniej opadów'],
  windy: ['silniejszy wiatr', 'najsilniejszy wiatr'],
  calm: ['słabszy wiatr', 'najsłabszy wiatr'],
  sunny: ['więcej słońca', 'najwięcej słońca'],
  cloudy: ['więcej chmur', 'najwięcej chmur'],
  fine: ['ładniej', 'najładniej'],
};

const TURNS: Record<Quality, [found: string, none: string]> = {
  warm: ['zrobi się cieplej', 'nie widać wyraźnego ocieplenia'],
  cold: ['zrobi się chłodniej', 'nie widać wyraźnego ochłodzenia'],
  wet: ['opadów będzie więcej', 'opadów raczej nie przybędzie'],
  dry: ['opadów będzie mniej', 'opadów raczej nie ubędzie'],
  windy: ['wiatr się nasili', 'wiatr raczej się nie nasili'],
  calm: ['wiatr osłabnie', 'wiatr raczej nie osłabnie'],
  sunny: ['będzie więcej słońca', 'słońca raczej nie przybędzie'],
  cloudy: ['będzie więcej chmur', 'chmur raczej nie przybędzie'],
  fine: ['pogoda się poprawi', 'nie widać wyraźnej poprawy pogody'],
};

const RATINGS = { good: 'To dobra', fair: 'To nie najlepsza', poor: 'To nie jest' };

const more = ({ quality, gap }: Comparison) => (quality ? `${maybe`o ${gap} `}${QUALITIES[quality][0]}` : 'podobnie');

export const adviceSentences: AdviceSentences = {
  gear: ({ what, need }) => GEAR[what][need],
  clothes: ({ feel }) => CLOTHES[feel],
  activity: ({ activity, rating, obstacle }) =>
    `${RATINGS[rating]} pogoda na ${ACTIVITIES[activity]}${maybe`: ${obstacle && OBSTACLES[obstacle]}`}.`,
  goodHours: ({ activity, hours }) => `Najlepsza pogoda na ${ACTIVITIES[activity]} będzie ${hours}.`,
  bestTime: ({ activity, when }) => `Najlepsza pora na ${ACTIVITIES[activity]} wypada ${when}.`,
  extreme: ({ quality, when, best, figure }) => `${when} ${QUALITIES[quality][1]} będzie ${best}: ${figure}.`,
  turn: ({ quality, isFound, when }) => `${when} ${TURNS[quality][isFound ? 0 : 1]}.`,
  compareTimes: (sides) => `${sides.when} ${more(sides)}: ${sides.figure}, a ${sides.other} ${sides.otherFigure}.`,
  comparePlaces: (sides) =>
    sides.quality
      ? `${sides.place}: ${sides.when} ${more(sides)}, ${sides.figure}. ` +
        `Dla porównania ${sides.other}: ${sides.otherFigure}.`
      : `${sides.when} prawie nie ma różnicy: ${sides.place} – ${sides.figure}, ${sides.other} – ${sides.otherFigure}.`,
};
