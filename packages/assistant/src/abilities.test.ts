import { fold } from '@weather/core/fold';
import { assistantLanguages } from '@weather/languages/assistant/all';
import { describe, expect, test } from 'vitest';
import { understand } from './question/understand';

const blank = (value) =>
  typeof value === 'string' ? '' : Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, blank(inner)]));

/** A language of a few words, to show that the engine needs no code for it. */
function languageOf(lang, words) {
  const { terms, replies, lexicon: english } = assistantLanguages.en;
  const lexicon = { ...blank(english), scripts: ['latin'], dateOrder: 'dayFirst' };
  for (const [key, value] of Object.entries(words))
    lexicon[key] = value.constructor === Object ? { ...lexicon[key], ...value } : value;
  return { terms: { ...terms, lang }, replies, lexicon };
}

const TOWNS = ['Москва', 'Нижний Новгород', 'Kraków', 'İzmir', 'Amiens', '東京', '서울', 'Dilli'];
const finder = {
  named: (name, within) =>
    TOWNS.filter((id) => !within && fold(id) === name).map((id) => ({
      id,
      kind: 'town',
      population: 1e6,
      alias: false,
    })),
  nearlyNamed: () => [],
  byId: () => undefined,
};

const read = (text, ...languages) => understand({ text, history: [], lang: 'en' }, languages, finder);
const whenOf = (text, language) => read(text, language).question.whens[0];
const minutesOf = (text, language) => whenOf(text, language).clock.minutes;
const placesOf = (text, language) =>
  read(text, language).question.places.map((place) => place.matches?.[0].id ?? `unknown ${place.name}`);
const TOMORROW = { kind: 'ahead', first: 1, count: 1 };

const german = languageOf('de', {
  compounds: true,
  capitalisesNouns: true,
  unitsFirst: true,
  topics: { weather: '*wetter', rain: 'regen', sun: 'sonne', sunset: 'sonne … unter' },
  gear: { umbrella: 'schirm' },
  numbers: '1 ein, 5 fünf, 8 acht, 20 zwanzig',
  ordinals: '20 zwanzigsten',
  days: '0 heute, 1 morgen',
  months: '5 mai',
  parts: { morning: 'morgen?', evening: 'abend' },
  clockShifts: '-30 halb',
  links: { and: 'und', clock: 'um, <uhr', date: 'am', minutesTo: 'vor?' },
  filler: 'wahrscheinlichkeit',
});

const french = languageOf('fr', {
  topics: { weather: 'météo' },
  numbers: '3 trois, 7 sept, 10 dix, 60 soixante, 80 quatre vingt',
  parts: { afternoon: 'après-midi' },
  clockShifts: '-15 <moins le quart',
  timeUnits: { minute: 'minutes', hour: 'heures', day: 'jours' },
  links: { hence: 'dans', clock: 'à, <heures, <h', next: 'prochains' },
  placeCues: 'd-',
  filler: 'l-, les',
});

const russian = languageOf('ru', {
  scripts: ['cyrillic'],
  topics: { rain: 'дожд*' },
  numbers: '8 восемь, 10 десяти',
  ordinals: '8 восьмого',
  clockShifts: '-30 половин*',
  timeUnits: { week: 'недел*', hour: 'час' },
  links: { next: 'следующ*', hence: 'через', minutesTo: 'без', clock: 'в' },
  placeCues: 'в',
  placeForms: '-е>а, -е>, -ем>ий',
  filler: 'на',
});

const turkish = languageOf('tr', {
  topics: { snow: 'kar', rain: 'yağacak' },
  numbers: '7 yedi, 8 sekize, 10 on, 30 otuz',
  timeUnits: { week: 'haftaya' },
  links: { clock: '-(de|da)', minutesTo: '<kala', next: 'haftaya' },
  days: '1 yarın',
  placeCues: '-(de|da)',
  filler: '-lı, -mı, var, yağacak',
});

const japanese = languageOf('ja', {
  scripts: ['han', 'traditional', 'kana'],
  topics: { weather: '天気', rain: '雨' },
  numbers: '2 二, 3 三',
  multipliers: '10 十',
  days: '1 明日',
  timeUnits: { day: '日' },
  links: { clock: '<時', from: '<から', until: '<まで', date: '<日', hence: '<後' },
  placeCues: '<の',
  filler: 'の, は',
});

const korean = languageOf('ko', {
  scripts: ['hangul'],
  compounds: true,
  topics: { weather: '*날씨', rain: '비' },
  days: '1 내일',
  weekdays: '5 금요일',
  links: { until: '-까지' },
  placeCues: '-에',
  filler: '-가, -은, 와',
});

const hindi = languageOf('hi', {
  scripts: ['devanagari', 'latin'],
  topics: { rain: 'बारिश, barish' },
  days: '1 (कल|kal)',
  periods: { past: '(कल|kal)?' },
  links: { pastTense: 'हुई' },
  placeCues: '<mein',
  filler: 'होगी, hogi',
});

describe('words', () => {
  test('take any ending, listed affixes and detached particles', () => {
    expect(whenOf('дождик на следующей неделе', russian).days).toEqual({ kind: 'week', week: 1 });
    for (const text of ['내일은 비가 와', '내일 비 가 와'])
      expect(read(text, korean)).toMatchObject({ isWhole: true, question: { subjects: ['rain'] } });
    expect(read('yarın karlı mı', turkish).isWhole).toBe(true);
  });

  test('are not found inside other words', () => {
    expect(read('karar', turkish).kind).toBe('otherTopic');
    expect(read('비밀번호', korean).kind).toBe('otherTopic');
  });

  test('may be compounded, split and elided', () => {
    expect(read('Regenschirm', german).question.subjects).toEqual(['umbrella']);
    expect(read('Regenwahrscheinlichkeit morgenabend', german).question.whens).toMatchObject([
      { days: TOMORROW, part: 'evening' },
    ]);
    expect(read('Sonne morgen unter', german).question).toMatchObject({
      subjects: ['sunset'],
      whens: [{ days: TOMORROW }],
    });
    expect(read('Grillwetter', german).question.subjects).toEqual(['weather']);
    expect(whenOf('météo l’après-midi', french).part).toBe('afternoon');
  });

  test('with two meanings are settled by their neighbours', () => {
    expect(whenOf('Regen morgen', german)).toEqual({ days: TOMORROW });
    expect(whenOf('Regen heute Morgen', german)).toMatchObject({ days: { first: 0 }, part: 'morning' });
    expect(read('kar yağacak', turkish).question.subjects).toEqual(['snow']);
    expect(whenOf('कल बारिश होगी', hindi).days).toEqual(TOMORROW);
    expect(whenOf('कल बारिश हुई', hindi).days).toEqual({ kind: 'outOfRange' });
  });
});

describe('places', () => {
  test('are found under their inflections', () => {
    const polish = languageOf('pl', { topics: { weather: 'pogoda' }, placeCues: 'w', placeForms: '-owie>ów' });
    expect(placesOf('дождь в москве', russian)).toEqual(['Москва']);
    expect(placesOf('дождь в Нижнем Новгороде', russian)).toEqual(['Нижний Новгород']);
    expect(placesOf('pogoda w Krakowie', polish)).toEqual(['Kraków']);
  });

  test('are found beside a cue that is written on, after or apart', () => {
    expect(placesOf('İzmir’de kar var mı', turkish)).toEqual(['İzmir']);
    expect(placesOf('izmir de kar', turkish)).toEqual(['İzmir']);
    expect(placesOf("météo d'Amiens", french)).toEqual(['Amiens']);
    expect(placesOf('明日の東京の天気は', japanese)).toEqual(['東京']);
    expect(placesOf('서울에 비가 와', korean)).toEqual(['서울']);
    expect(placesOf('서울날씨', korean)).toEqual(['서울']);
    expect(placesOf('내일서울날씨', korean)).toEqual(['서울']);
    expect(placesOf('dilli mein barish', hindi)).toEqual(['Dilli']);
  });

  test('are unknown beside such a cue too', () => {
    expect(placesOf('Zırtköy’de kar', turkish)).toEqual(['unknown Zırtköy’de']);
    expect(placesOf('ブロープの天気', japanese)).toEqual(['unknown ブロープ']);
  });
});

describe('times', () => {
  test('compose their numbers in any order', () => {
    expect(whenOf('Wetter am einundzwanzigsten Mai', german).days).toMatchObject({ day: 21, month: 5 });
    expect(whenOf('météo dans quatre-vingt-dix minutes', french).ahead.to).toBe(90);
    expect(whenOf('météo dans soixante-dix-sept minutes', french).ahead.to).toBe(77);
    expect(whenOf('二十三日の天気', japanese).days).toMatchObject({ kind: 'date', day: 23 });
  });

  test('tell the clock in each language’s way', () => {
    expect(minutesOf('Regen um halb acht', german)).toBe(7 * 60 + 30);
    expect(minutesOf('Regen um fünf vor halb acht', german)).toBe(7 * 60 + 25);
    expect(minutesOf('Regen um 7.10 Uhr', german)).toBe(7 * 60 + 10);
    expect(minutesOf('météo à sept heures moins le quart', french)).toBe(6 * 60 + 45);
    expect(minutesOf('yedi otuzda kar', turkish)).toBe(7 * 60 + 30);
    expect(minutesOf('sekize on kala kar', turkish)).toBe(7 * 60 + 50);
    expect(minutesOf('météo 15h30', french)).toBe(15 * 60 + 30);
    expect(minutesOf('дождь в половине восьмого', russian)).toBe(7 * 60 + 30);
    expect(minutesOf('дождь без десяти восемь', russian)).toBe(7 * 60 + 50);
  });

  test('read a date in the language’s order', () => {
    expect(whenOf('Wetter am 7.10.', german).days).toMatchObject({ day: 7, month: 10 });
  });

  test('take a unit as an hour, a date or a length by its links', () => {
    expect(minutesOf('météo à trois heures', french)).toBe(180);
    expect(whenOf('météo dans trois heures', french).ahead).toEqual({ from: 180, to: 180 });
    expect(whenOf('météo les trois prochains jours', french).days).toEqual({ kind: 'ahead', first: 0, count: 3 });
    expect(whenOf('дождь через час', russian).ahead).toEqual({ from: 60, to: 60 });
    expect(whenOf('haftaya kar', turkish).days).toEqual({ kind: 'week', week: 1 });
    expect(whenOf('三日後の天気', japanese).days).toEqual({ kind: 'ahead', first: 3, count: 1 });
  });

  test('take connectors that follow', () => {
    expect(whenOf('明日２時から３時まで雨', japanese)).toMatchObject({
      days: TOMORROW,
      clock: { minutes: 120 },
      until: { clock: { minutes: 180 } },
    });
    expect(whenOf('금요일까지 날씨', korean).until.days).toMatchObject({ weekday: 4 });
  });
});

describe('the language', () => {
  const { en, es, zh } = assistantLanguages;
  const langOf = (text, ...languages) => read(text, en, ...languages).language.terms.lang;

  test('is told among those written in Han characters', () => {
    const traditional = {
      ...zh,
      terms: { ...zh.terms, lang: 'zh-Hant' },
      lexicon: { ...zh.lexicon, scripts: ['han', 'traditional'], letters: '' },
    };
    const langs = ['明天会下雨吗', '明天會下雨嗎', '明日は雨', '請播放音樂'].map((text) =>
      langOf(text, zh, traditional, japanese),
    );
    expect(langs).toEqual(['zh', 'zh-Hant', 'ja', 'zh-Hant']);
  });

  test('is told between close neighbours by a word or a letter', () => {
    const portuguese = languageOf('pt', {
      letters: 'ãõç',
      topics: { temperature: 'temperatura' },
      days: '0 hoje',
      weekdays: '6 sábado',
    });
    const langs = ['temperatura hoje', 'temperatura hoy', '¿temperatura sábado?', 'canção'].map((text) =>
      langOf(text, es, portuguese),
    );
    expect(langs).toEqual(['pt', 'es', 'es', 'pt']);
  });

  test('is not changed by how a name is written', () => {
    expect([langOf('weather in 東京', zh, japanese), langOf('播放 rain on me', zh)]).toEqual(['en', 'zh']);
  });

  test('may have two scripts', () => {
    expect([langOf('kal barish hogi', hindi), langOf('कल बारिश होगी', hindi)]).toEqual(['hi', 'hi']);
  });

  test.each(['พรุ่งนี้ฝนตกไหม', 'blir det regn i morgon', 'bude zítra pršet', 'فردا هوا چطوری است'])(
    'is seen to be one that we lack in "%s"',
    (text) => {
      expect(read(text, ...['en', 'es', 'zh', 'ar'].map((lang) => assistantLanguages[lang])).kind).toBe(
        'otherLanguage',
      );
    },
  );
});
