import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { askAll, askDialogues, scoreOf, share } from './score';
import { readSets } from './sets';
import { printMisses, printReplies, printUnexplained } from './study';

const USAGE = `npm run eval -- <folder> [--lang es] [--split dev] [--floor mean.f1=0.96 --floor clinc.en.declined=0.997 ...]
npm run eval -- <folder> --lang es --misses --words    what goes wrong in train, and its unexplained words
npm run eval -- --ask "rain? > and tomorrow?" [--senses]    readings and replies; --ask - takes one a line from the input

A floor names a row of the table, or "least" for the lowest of MASSIVE's languages, and then a column.`;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    lang: { type: 'string' },
    split: { type: 'string', default: 'dev' },
    floor: { type: 'string', multiple: true, default: [] },
    misses: { type: 'boolean' },
    words: { type: 'boolean' },
    ask: { type: 'string', multiple: true },
    senses: { type: 'boolean' },
  },
});

function across(scores, combine) {
  const columns = Object.keys(scores[0] ?? {});
  const known = (column) => scores.flatMap((score) => score[column] ?? []);
  return Object.fromEntries(
    columns.map((column) => [column, known(column).length > 0 ? combine(known(column)) : undefined]),
  );
}

function printTable(table) {
  const columns = [...new Set(Object.values(table).flatMap(Object.keys))];
  const line = (name, cells) => console.log(name.padEnd(14) + cells.map((cell) => cell.padStart(10)).join(''));
  line('', columns);
  for (const [name, score] of Object.entries(table))
    line(
      name,
      columns.map((column) => score[column]?.toFixed(4) ?? ''),
    );
}

async function evaluate(folder) {
  // Misses are shown only for train, so that the other splits' figures stay honest.
  const split = options.misses || options.words ? 'train' : options.split;
  const englishSet = readSets(folder, { split, lang: 'en' }).find(({ name }) => name === 'massive.en');
  const englishWeather = englishSet
    ? await askAll({ ...englishSet, rows: englishSet.rows.filter(({ weather }) => weather) })
    : [];
  const englishById = new Map(englishWeather.map((result) => [result.id, result]));

  const table = {};
  for (const set of readSets(folder, { split, lang: options.lang })) {
    const results = await askAll(set);
    const english = set.name.startsWith('massive.') && set.lang !== 'en' ? englishById : undefined;
    table[set.name] = scoreOf(results, english);
    if (options.misses || options.words) console.log(`\n=== ${set.name}`);
    if (options.misses) printMisses(set, results, english);
    if (options.words) printUnexplained(set, results);
  }
  const massive = Object.keys(table).flatMap((name) => (name.startsWith('massive.') ? [table[name]] : []));
  table.mean = across(massive, (values) => values.reduce((a, b) => a + b) / values.length);
  table.least = across(massive, (values) => Math.min(...values));

  for (const set of readSets(join(folder, 'dialogues'), { split, lang: options.lang })) {
    const turns = await askDialogues(set);
    table[set.name] = { places: share(turns, ({ isRight }) => isRight) };
    if (options.misses)
      for (const turn of turns.filter(({ isRight }) => !isRight))
        console.log(`  ${turn.text}\n      ${turn.reply.text}`);
  }
  printTable(table);
  return table;
}

function checkFloors(table) {
  for (const floor of options.floor) {
    const [, row, column, least] = /^(.+)\.(\w+)=([\d.]+)$/.exec(floor) ?? [];
    if (table[row]?.[column] >= Number(least)) continue;
    console.error(`Not held: ${floor} (${table[row]?.[column] ?? 'no such figure'})`);
    process.exitCode = 1;
  }
}

if (options.ask) {
  const questions = options.ask[0] === '-' ? (await text(process.stdin)).split('\n').filter(Boolean) : options.ask;
  await printReplies(questions, { lang: options.lang, showsSenses: options.senses });
} else if (positionals[0]) checkFloors(await evaluate(positionals[0]));
else {
  console.error(USAGE);
  process.exitCode = 1;
}
