import { join } from 'node:path';
import { fold } from '@weather/core/fold';
import { stemOf } from '../../src/features/places/spelling';
import { CORRECTED_NAMES } from './corrected-names';
import type { Dump } from './geonames';
import { FIRST_OWN_ID, spellingOf } from './newer-towns';
import { readRows } from './rows';
import { SCRIPTS } from './shown-names';

/** Many names in characters are spelt alike in Latin letters, so there all namesakes must agree, not just most. */
const IN_CHARACTERS = { ja: /\p{sc=Han}/u, zh: /^\p{sc=Han}+$/u };

/** A town's namesake is often its province. */
const ARABIC_RANK = /^(إقليم|محافظة|ولاية|دائرة|بلدية|معتمدية|مديرية|قضاء|ناحية|مركز) /;

/** The shortest spelling of the one name that `quorum` of these places bear. */
function agreedName(namesakes: string[][], quorum: number): string | undefined {
  const stem = (name: string) => stemOf(fold(name));
  const stems = namesakes.map((names) => new Set(names.map(stem)));
  const isCommon = (key: string) => stems.filter((own) => own.has(key)).length >= quorum;
  const common = [...new Set(namesakes.flat())].filter((name) => isCommon(stem(name)));
  return new Set(common.map(stem)).size === 1 ? common.sort((a, b) => a.length - b.length)[0] : undefined;
}

/** For each wanted Latin spelling, the names in a script of every place that is spelt so. */
async function readNamesakes(path: string, script: RegExp, wanted: string[]) {
  const bearers = new Map(wanted.map((spelling) => [spelling, new Set<string>()]));
  const native = new Map<string, string[]>();
  for (const [, id = '', , name = ''] of await readRows(path, (row) => row[2] !== 'link' && !row[7])) {
    if (script.test(name)) native.set(id, [...(native.get(id) ?? []), name.replace(ARABIC_RANK, '')]);
    else bearers.get(spellingOf(name))?.add(id);
  }
  return (spelling: string) =>
    [...(bearers.get(spelling) ?? [])].map((id) => native.get(id)).filter((names) => names !== undefined);
}

/** Newer towns come with a Latin name alone. GeoNames' names of all places show how it is written at home. */
export async function addNativeNames(folder: string, { towns, countries }: Dump): Promise<void> {
  const scripts: Partial<Record<string, RegExp>> = { ...SCRIPTS, ...IN_CHARACTERS };
  for (const { key, languages } of countries) {
    const tag = languages.slice(0, 2).find((language) => scripts[language]) ?? '';
    const script = scripts[tag];
    const newer = towns.filter(
      ({ id, countryCode }) => countryCode === key && id >= FIRST_OWN_ID && !(id in CORRECTED_NAMES),
    );
    if (!script || newer.length === 0) continue;
    const spellings = newer.map(({ name }) => spellingOf(name));
    const namesakesOf = await readNamesakes(join(folder, 'alternatenames', `${key}.txt`), script, spellings);
    for (const town of newer) {
      const namesakes = namesakesOf(spellingOf(town.name));
      const name = agreedName(namesakes, tag in IN_CHARACTERS ? namesakes.length : (namesakes.length + 1) / 2);
      if (name) town.tagged.push({ tag, name, preferred: false, short: false, informal: false });
    }
  }
}
