import { fold } from '@weather/core/fold';
import { cell } from '../../src/features/places/columns';
import { readLabel } from '../../src/features/places/labels';
import { stemOf } from '../../src/features/places/spelling';
import { PLACE_LANGS } from '../../src/features/places/types';
import { bitOf, Use } from '../../src/features/places/use';
import { EVERYDAY_NAMES } from './everyday-names';
import type { Named, TaggedName, Town } from './geonames';
import { withoutDisambiguation } from './shown-names';
import { UNLISTED_NEIGHBOURS } from './unlisted-neighbours';

const LONGEST_NAME = 80;
/** Airport codes, and the lower-case romanisations that GeoNames makes by machine. */
const NOISE = /^([A-Z]{2,4}|[a-z][ -~]*|[\d -]+)$/;
/** Dozens of regions are called no more than this. */
const BEARING = /^((north|south) ?)?(east|west)?(ern)?$|^(central|centre|capital|coast|lakes|islands)$/;
const INITIALS = /^[a-z] ?[a-z]$/;

/** Other ways in which people write the same folded name. */
const RESPELLINGS: [RegExp, string][] = [
  [/\b(saint|sankt|sint)\b/g, 'st'],
  [/\bst\b/g, 'saint'],
  [/\bsainte\b/g, 'ste'],
  [/^fort\b/, 'ft'],
  [/^mount\b/, 'mt'],
  [/^the /, ''],
  [/[ङञणनम]्(?=[क-घच-झट-ढत-धप-भ])|ँ/g, 'ं'],
];
/** "Antalya Province" and "State of Bahia" are asked for without their rank. */
const AREA_RANK =
  /^(state|province|region|canton|emirate|republic|county)( of)? | (state|province|region|prefecture|governorate|department|district|county|oblast|krai)$/;
/** German and French towns go by their first word: Garmisch, Rothenburg, Thonon. Shorter ones are mostly common words. */
const FIRST_WORD = /^\p{L}{6,}(?=-\p{Lu}\p{L}+$| (an der|ob der|in der|am|im) |-(sur|en|les|le)-)/u;
const LEAST_POPULATION_FOR_FIRST_WORD = 10_000;
const ARABIC_ARTICLE = /^ال(?=...)/;

const spellOutUmlauts = (name: string) => name.replace(/[äöü]/gi, '$&e');

function taggedUse({ tag, informal }: TaggedName, homeLanguages: string[]): number {
  if (tag === 'abbr') return Use.code;
  const language = tag.replace(/-.*/, '');
  const isSpoken = [...PLACE_LANGS, ...homeLanguages].includes(language);
  return isSpoken && !informal ? Use.second : Use.alias;
}

function laterWords(name: string): string[] {
  const tails = Array.from(name.matchAll(/ (?=\S{3})/g), ({ index }) => name.slice(index + 1));
  return ARABIC_ARTICLE.test(name) ? [...tails, name.replace(ARABIC_ARTICLE, '')] : tails;
}

function firstWord({ name, countryCode, feature, population = 0 }: Named & Partial<Town>): string {
  const isKnown = population >= LEAST_POPULATION_FOR_FIRST_WORD && feature !== 'PPLX' && !name.startsWith('Sainte');
  return (isKnown && ['DE', 'AT', 'CH', 'FR'].includes(countryCode) && FIRST_WORD.exec(name)?.[0]) || '';
}

/** Each folded name by which a place is found, with its `Use`. Only areas have `codes`. */
export function searchedNames(place: Named & { codes?: string[] }, label: string, homeLanguages: string[]) {
  const uses = new Map<string, number>();
  function add(written: string, use: number) {
    const name = fold(written);
    const respelt = RESPELLINGS.map(([pattern, replacement]) => name.replace(pattern, replacement));
    for (const form of [name, stemOf(name), ...respelt, place.codes ? name.replace(AREA_RANK, '') : name]) {
      if (form && form.length <= LONGEST_NAME) uses.set(form, (uses.get(form) ?? 0) | use);
    }
  }

  add(place.name, Use.everyLanguage);
  add(withoutDisambiguation(place.name), Use.everyLanguage);
  add(readLabel(label, 'en'), Use.everyLanguage);
  add(readLabel(label, 'home'), Use.everyLanguage);
  if (homeLanguages.includes('de')) add(spellOutUmlauts(readLabel(label, 'de')), Use.everyLanguage);
  for (const tagged of place.tagged) {
    const isCode = place.codes && INITIALS.test(fold(tagged.name));
    add(withoutDisambiguation(tagged.name), isCode ? Use.code : taggedUse(tagged, homeLanguages));
  }
  for (const name of place.untagged) if (!NOISE.test(name)) add(name, Use.alias);
  add(firstWord(place), Use.second);
  for (const name of EVERYDAY_NAMES[place.id] ?? []) add(name, Use.everyLanguage);
  for (const code of place.codes ?? []) add(code, Use.code);

  const shown = new Set([place.name]);
  for (const lang of PLACE_LANGS) {
    const name = readLabel(label, lang);
    if (name !== place.name) add(name, bitOf(lang));
    shown.add(name);
  }
  if (!place.codes) for (const tail of [...shown].map(fold).flatMap(laterWords)) add(tail, Use.part);
  else if (BEARING.test(fold(place.name).replace(AREA_RANK, '')))
    for (const name of uses.keys()) uses.set(name, Use.code);
  return uses;
}

/** Adds to each town's names those of its unlisted neighbours. Where a listed town bears one too, it is a mere alias. */
export function addNeighbourNames(towns: Town[], names: Map<string, number>[]): void {
  const taken = new Set(names.flatMap((uses) => [...uses.keys()].filter((name) => uses.get(name) !== Use.part)));
  for (const [row, { id }] of towns.entries()) {
    const uses = cell(names, row);
    for (const form of (UNLISTED_NEIGHBOURS[id] ?? []).map(fold))
      uses.set(form, (uses.get(form) ?? Use.neighbour) | (taken.has(form) ? Use.alias : Use.second));
  }
}
