import { assistantLanguages } from '@weather/languages/assistant/all';
import { sampleChat } from '../apps/server/test/sample-chat';
import { normalise, typedBetween } from '../packages/assistant/src/text/normalise';
import { scan } from '../packages/assistant/src/text/scan';
import { isUnexplained } from '../packages/assistant/src/text/token';
import { vocabularyOf } from '../packages/assistant/src/text/vocabulary';

const MOST_MISSES = 70;
const MOST_WORDS = 250;

function tokensOf(typed, lang) {
  const text = normalise(typed);
  const { tokens } = scan(text, vocabularyOf(assistantLanguages[lang]));
  return tokens.map((token) => ({ ...token, typed: typedBetween(text, token.start, token.end).trim() }));
}

/** The text with its subjects and vetoes marked, and its unexplained words in brackets. */
function marked(typed, lang) {
  const mark = (token) => {
    if (isUnexplained(token)) return `[${token.typed}]`;
    return `${token.typed}${token.senses.subject ? `=${token.senses.subject.name}` : ''}${token.senses.offTopic ? '=OFF' : ''}`;
  };
  return tokensOf(typed, lang).map(mark).join(' ');
}

const MISSES = {
  'Weather, but declined': (row) => row.weather && !row.isAnswered,
  'Not weather, but answered': (row) => !row.weather && row.isAnswered,
  'Answered in another language': (row) => row.weather && !row.isInLanguage,
  'Time not noticed': (row) => row.isAnswered && row.hasTime && !row.noticedTime,
  'Place not noticed': (row) => row.isAnswered && row.hasPlace && !row.noticedPlace,
  'Place said to be unknown': (row) => row.weather && row.reply.kind === 'unknown_place',
  'Place found where none is labelled': (row) =>
    row.slots.length > 0 && !row.hasPlace && row.reply.place && row.reply.place.name !== 'Amsterdam',
  'Other days than in English': (row, english) =>
    row.weather &&
    row.reply.place &&
    english?.get(row.id)?.reply.kind === 'answer' &&
    String(english.get(row.id).reply.dates) !== String(row.reply.dates),
};

export function printMisses({ lang }, results, english) {
  for (const [title, isMiss] of Object.entries(MISSES)) {
    const misses = results.filter((row) => isMiss(row, english));
    if (misses.length > 0) console.log(`\n${title} (${misses.length})`);
    for (const { text } of misses.slice(0, MOST_MISSES)) console.log(`  ${marked(text, lang)}`);
  }
}

function printCommonest(title, rows, lang) {
  const counts = new Map();
  for (const { typed } of rows.flatMap(({ text }) => tokensOf(text, lang).filter(isUnexplained)))
    counts.set(typed, (counts.get(typed) ?? 0) + 1);
  const words = [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
  console.log(`\n${title}\n  ${words.slice(0, MOST_WORDS).join(', ')}`);
}

export function printUnexplained({ lang }, results) {
  printCommonest(
    'Unexplained in weather questions, the commonest first',
    results.filter(({ weather }) => weather),
    lang,
  );
  printCommonest(
    'Unexplained in texts that were taken for another language',
    results.filter(({ isInLanguage }) => !isInLanguage),
    lang,
  );
}

export async function printReplies(questions, { lang, showsSenses }) {
  const chat = sampleChat();
  for (const question of questions) {
    const reply = await chat.ask(question, lang && { lang });
    console.log(`${question}\n  ${await chat.readingOf(question, lang && { lang })} [${reply.lang}] ${reply.text}`);
    if (!showsSenses) continue;
    const tokens = tokensOf(question.split(' > ').at(-1), lang ?? reply.lang);
    console.log(`  ${tokens.map(({ typed, senses }) => `${typed}{${senses.kinds}}`).join(' ')}`);
  }
}
