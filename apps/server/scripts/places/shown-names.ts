import { fold } from '@weather/core/fold';
import { withoutRank } from '../../src/features/places/spelling';
import type { PlaceLang } from '../../src/features/places/types';
import type { Chinese } from './chinese';
import { CORRECTED_NAMES } from './corrected-names';
import type { Named, TaggedName } from './geonames';

const HAN = /^[\p{sc=Han}·・‧－-]+$/u;
const LATIN = /^[\p{sc=Latin}\P{L}ʻʼ]+$/u;
/** Names are often tagged with a language but spelt in Latin letters. */
const SCRIPTS: Partial<Record<PlaceLang, RegExp>> = {
  ar: /^[\u0621-\u0652 -]+$/,
  hi: /^[\p{scx=Devanagari}\p{Cf} .-]+$/u,
  ja: /^[\p{scx=Han}\p{scx=Katakana}\p{sc=Hiragana}＝=]+$/u,
  ko: /^[\p{sc=Hangul} ]+$/u,
  ru: /^[а-яё -]+$/iu,
};
/** Abroad, an untagged name in one of these is as likely to be Serbian or Chinese. */
const SHARED_SCRIPT = /[\p{sc=Cyrillic}\p{sc=Han}]/u;
const REGION_TITLE =
  /^(((Comunidad|Ciudad) Autónoma|Estado|Provincia|Departamento) del?( las)?|Distrito +de(?! Col[uú]mbia)|Pro[vp]insi|Daerah Tingkat I) /;
/** GeoNames gives China's provinces now with their rank and now without. */
const CHINESE_RANK = /(省|市|([壮壯回]族|[维維]吾[尔爾])?自治[区區])$/;
/** Russian writes these in lower case after a name. */
const RUSSIAN_RANK = / (Область|Край|Округ|Район|Автономн(ый|ая))/g;
const ONLY_HIRAGANA = /^\p{sc=Hiragana}+$/u;
/** And the stretching stroke. Everyday writing has neither. */
const ARABIC_VOWELS = /[\u064b-\u0652]|\u0640/g;
const TRADITIONAL_TAGS = ['zh-Hant', 'zh-TW', 'zh-HK'];
const SIMPLIFIED_TAGS = ['zh-Hans', 'zh-CN', 'zh'];
/** What titles of encyclopaedia articles add: "Portland (Oregon)", "Paris, Texas". */
const DISAMBIGUATION = /\s*[(（,،].*/;

export const withoutDisambiguation = (name: string) => name.replace(DISAMBIGUATION, '');

const standing = ({ preferred, short }: TaggedName) => 2 * Number(preferred) + Number(short);

/** A place's current names under these tags, the best first. */
function candidates(place: Named, tags: string[]): string[] {
  const isMain = ({ name }: TaggedName) => Number(name === place.name);
  return place.tagged
    .filter(({ tag, informal }) => tags.includes(tag) && !informal)
    .sort((a, b) => standing(b) - standing(a) || tags.indexOf(a.tag) - tags.indexOf(b.tag) || isMain(b) - isMain(a))
    .map(({ name }) => (name === place.name ? name : withoutDisambiguation(name)));
}

function chineseName(place: Named, lang: 'zh' | 'zh-Hant', chinese: Chinese): string | undefined {
  const inHan = (names: string[]) => names.filter((name) => HAN.test(name));
  const isSimplified = (name: string) => chinese.toSimplified(name) === name;
  const [traditional] = inHan(candidates(place, TRADITIONAL_TAGS));
  const mixed = inHan(candidates(place, SIMPLIFIED_TAGS));
  const [japanese] = place.countryCode === 'JP' ? inHan(candidates(place, ['ja'])).map(chinese.fromJapanese) : [];
  const untagged = inHan(place.untagged);
  // At home a name differs only in its characters, so one correction serves both kinds.
  const corrected = ['CN', 'TW'].includes(place.countryCode) ? CORRECTED_NAMES[place.id] : undefined;
  if (corrected?.zh) return chinese.toTraditional(corrected.zh);
  if (corrected?.['zh-Hant']) return chinese.toSimplified(corrected['zh-Hant']);
  const name =
    mixed.find(isSimplified) ?? mixed[0] ?? traditional ?? japanese ?? untagged.find(isSimplified) ?? untagged[0];
  if (!name) return undefined;
  if (lang === 'zh') return chinese.toSimplified(name);
  const chosen = traditional ?? name;
  return isSimplified(chosen) ? chinese.toTraditional(chosen) : chosen;
}

/** The main name is mostly English already. Only a preferred name that is truly another replaces it: Cologne. */
function englishName(place: Named): string {
  const preferred = { ...place, tagged: place.tagged.filter((name) => name.preferred) };
  const [best] = candidates(preferred, ['en']);
  return best && LATIN.test(best) && !fold(best).includes(fold(place.name)) ? best : place.name;
}

function otherName(place: Named, lang: PlaceLang, homeLanguage?: string): string | undefined {
  const script = SCRIPTS[lang];
  const tagged = candidates(place, [lang]);
  if (!script) return tagged.find((name) => LATIN.test(name));
  const untagged = place.untagged.filter((name) => lang === homeLanguage || !SHARED_SCRIPT.test(name));
  const names = [...tagged, ...untagged].filter((name) => script.test(name));
  return (names.find((name) => !ONLY_HIRAGANA.test(name)) ?? names[0])?.replace(ARABIC_VOWELS, '');
}

/** The name to show to readers of a language, if GeoNames has one. */
export function shownName(place: Named, lang: PlaceLang | 'home', homeLanguage: string | undefined, chinese: Chinese) {
  if (lang === 'home') return homeLanguage && candidates(place, [homeLanguage])[0];
  const corrected = CORRECTED_NAMES[place.id]?.[lang];
  if (corrected) return corrected;
  if (lang === 'zh' || lang === 'zh-Hant') return chineseName(place, lang, chinese);
  return lang === 'en' ? englishName(place) : otherName(place, lang, homeLanguage);
}

/** A town as people speak of it: 北京 for 北京市, and Bandung for Kota Bandung. */
export function asTownName(town: Named, lang: PlaceLang | 'home', name: string): string {
  if (lang === 'id' && !town.name.startsWith('Kota')) return name.replace(/^Kota /, '');
  if (lang === 'ko' && town.countryCode === 'KR') return withoutRank(name).replace(/(?<=..)시$/, '');
  return withoutRank(name);
}

/** A region as people speak of it: Cataluña for Comunidad Autónoma de Cataluña. */
export function asRegionName(region: Named, name: string): string {
  const plain = name.replace(REGION_TITLE, '').replace(RUSSIAN_RANK, (rank) => rank.toLowerCase());
  return region.countryCode === 'CN' ? plain.replace(CHINESE_RANK, '') : plain;
}

/** Unicode CLDR's names of countries are far more even than GeoNames'. */
export function countryName(code: string, lang: string): string | undefined {
  // The long forms of these spell out their political status.
  const style = ['HK', 'MO', 'PS'].includes(code) ? 'short' : 'long';
  return new Intl.DisplayNames(lang, { type: 'region', style, fallback: 'none' }).of(code);
}
