/** "City", "province" and the like, which Chinese, Japanese and Korean join to a name or leave off at will. */
const RANK_SUFFIX =
  /(?<=\S\S) ?(特[别別]行政[区區]|特[别別]市|[广廣広]域市|自治[区區]|(?<!城)市|[省県县縣]|특별자치[시도]|특별시|광역시)$|(?<=[东東]京)都$| [시주현성]$/;
/** These also end many names in their own right, as in 苏州 and 탤러해시. */
const DOUBTFUL_SUFFIX = /(?<=\S\S)[区州府町村镇시군주도]$/;
const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;
const FIRST_SYLLABLE = 0x3400;
const SYLLABIC = /[\p{sc=Han}\p{sc=Hangul}]/u;
const UNSPACED = /[\p{sc=Han}\p{scx=Katakana}\p{sc=Hangul}]/u;
/** More than a name has words or syllables. It keeps a long text cheap. */
const MOST_CUTS = 14;

export const withoutRank = (name: string) => name.replace(RANK_SUFFIX, '');

/** For matching only: it may cut into the name itself. */
export function stemOf(name: string): string {
  if (!(name.charCodeAt(name.length - 1) >= FIRST_SYLLABLE)) return name;
  const bare = withoutRank(name);
  return bare === name ? name.replace(DOUBTFUL_SUFFIX, '') : bare;
}

const toKatakana = (text: string) =>
  text.replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET));

/** Other forms under which a typed name may be listed. Japanese keyboards give hiragana until a word is done. */
export const respellingsOf = (name: string) => [stemOf(name), toKatakana(name)].filter((form) => form !== name);

/** In a shorter text, one changed letter makes another name altogether. */
export const canHoldTypo = (text: string) => text.length >= (SYLLABIC.test(text) ? 3 : 4);

/** The first ways to cut a folded text in two: at a space, or anywhere in a script that writes none. */
export function cutsOf(text: string): [string, string][] {
  const cuts: [string, string][] = [];
  const unspaced = UNSPACED.test(text);
  for (let at = 1; at < text.length && cuts.length < MOST_CUTS; at++) {
    if (text[at] === ' ') cuts.push([text.slice(0, at), text.slice(at + 1)]);
    else if (unspaced && UNSPACED.test(text.charAt(at - 1))) cuts.push([text.slice(0, at), text.slice(at)]);
  }
  return cuts;
}
