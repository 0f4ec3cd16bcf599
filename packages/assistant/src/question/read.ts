import type { Courtesy } from '@weather/languages/assistant/concepts';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { PlaceFinder } from '../look-ups';
import type { Tokenised } from '../text/detect';
import { hasCapitalAt, type PlainText } from '../text/normalise';
import { isStrong, mergedSenses, type Senses } from '../text/senses';
import { isUnexplained, SPENT, type Token, type Utterance } from '../text/token';
import { decide, needsNoSubject, type Standing } from './decide';
import { explainPlaces, mendTypos } from './explain';
import { matterOf } from './matter';
import { measuresOf, takeQuantity } from './quantities';
import type { Mention, Question } from './question';
import { Cursor } from './time/cursor';
import { joinNumbers } from './time/numbers';
import { readTimes } from './time/read-times';
import { timesMeant } from './times-meant';

export type Remark = Courtesy | 'source';

/** One message, read without its conversation. */
export type Reading = { language: AssistantLanguage } & (
  | {
      standing: Extract<Standing, 'weather' | 'fragment'>;
      question: Question;
      isFollowUp: boolean;
      isWhole: boolean;
      isLoneWord: boolean;
    }
  | { standing: 'courtesy'; courtesy: Remark }
  | { standing: 'other' }
);

/** Of several, the one that most needs an answer. */
const COURTESIES: Remark[] = ['source', 'complaint', 'help', 'farewell', 'thanks', 'greeting', 'agreement'];
const MINUS_SIGNS: (string | undefined)[] = ['-', '−'];
/** With no subject, more than this cannot be just a place's name. */
const MOST_TOKENS_IN_A_NAME = 8;
const MOST_FILLER_IN_A_NAME = 2;

const isMereFiller = ({ senses }: Token) => senses.filler && senses.kinds.length === 1 && senses !== SPENT;

/** Most texts that are not ours are told so before any place is looked up. */
function isPlainlyOther(tokens: readonly Token[], text: PlainText, isFirst: boolean): boolean {
  // One word of another domain may yet be part of a town's name, but a whole phrase is not.
  if (tokens.some(({ start, end, senses }) => isStrong(senses.offTopic) && text.plain.slice(start, end).includes(' ')))
    return true;
  if (tokens.some(({ senses }) => senses.subject)) return false;
  if (isFirst && tokens.filter(isMereFiller).length > MOST_FILLER_IN_A_NAME && !tokens.some(needsNoSubject))
    return true;
  const isSmall = ({ start }: Token) => start === 0 || !hasCapitalAt(text, start);
  return (
    tokens.some((token) => token.senses.offTopic && isSmall(token)) ||
    tokens.filter(isUnexplained).length > MOST_TOKENS_IN_A_NAME
  );
}

/** "Here" beside a town ("here in Leeds") is that town, unless the two are compared. */
function withHere(places: Mention[], said: Senses): Mention[] {
  const isOwnPlace = said.here && (places.length === 0 || (places.length === 1 && (said.than || said.more)));
  return isOwnPlace ? [...places, { kind: 'here' }] : places;
}

/** In "from London to Rome" and "not Paris, Rome", Rome is meant. */
function withoutOrigins(places: Mention[], { tokens, said }: Utterance): Mention[] {
  if (places.length < 2) return places;
  const isLeftBehind = tokens.flatMap(({ senses }, index) => {
    const [before, after] = [tokens[index - 1]?.senses, tokens[index + 1]?.senses];
    const [leading, trailing] = [before?.not ?? before?.from, after?.not ?? after?.from];
    return senses.place ? [(leading?.leads && (!leading.weak || after?.until)) || trailing?.trails] : [];
  });
  const kept = places.filter((_, index) => !isLeftBehind[index]);
  return kept.length > 0 && !said.more ? kept : places;
}

function questionOf(utterance: Utterance, places: Mention[], { text, vocabulary }: Tokenised): Question {
  const { tokens, said } = utterance;
  const { quantity, rest } = takeQuantity(utterance, ({ start }) =>
    MINUS_SIGNS.includes(text.typed[(text.origins[start] ?? 0) - 1]),
  );
  const matter = matterOf(utterance, quantity);
  const whens = timesMeant(readTimes({ tokens: rest, said }, text.plain, vocabulary.language.lexicon), matter, said);
  // "Will it get warmer this week?" has nothing to compare with but its own days.
  const days = whens.length === 1 ? whens[0]?.days : undefined;
  const isWithinWeek =
    days?.kind === 'week' ? days.week === 0 : days?.kind === 'ahead' && days.first === 0 && days.count > 1;
  const { subjects, ask, isReversed, byDay } = matter;
  const amongDays = isWithinWeek && ask === 'more' ? 'turns' : ask;
  const ranking = places.length > 1 && !byDay ? 'more' : amongDays;
  return {
    subjects,
    ask: ask === 'more' || ask === 'most' || ask === 'best' ? ranking : ask,
    isReversed,
    byDay,
    quantity,
    whens,
    places: withHere(withoutOrigins(places, utterance), said),
    measures: measuresOf(tokens, matter),
    wantsReason: !!said.why && subjects.length === 0,
    refersBack: !!said.thatTime,
    replaced: undefined,
    isComparative: !!said.more,
    namesSpot: !!said.spot,
  };
}

/** `isFirst` says that there is no conversation for a fragment to lean on. */
export function read(tokenised: Tokenised, finder: PlaceFinder, isFirst = false): Reading {
  const { language } = tokenised.vocabulary;
  const { plain } = tokenised.text;
  const mended = mendTypos(tokenised);
  if (isPlainlyOther(mended, tokenised.text, isFirst)) return { language, standing: 'other' };

  const explained = explainPlaces(tokenised, mended, finder);
  const tokens = joinNumbers(new Cursor(explained.tokens, plain, language.lexicon), tokenised.text);
  const utterance = { tokens, said: mergedSenses(tokens) };
  const question = questionOf(utterance, explained.places, tokenised);
  const standing = decide(utterance, tokenised.text, question);
  if (standing === 'other') return { language, standing };
  if (standing === 'courtesy') {
    const courtesy = COURTESIES.find((name) => tokens.some(({ senses }) => senses.courtesy?.name === name));
    return { language, standing, courtesy: courtesy ?? 'help' };
  }
  const isLoneWord = tokens.length === 1 && !!tokens[0]?.senses.place?.weak;
  const isFollowUp = !!(utterance.said.followUp ?? tokens[0]?.senses.and);
  return { language, standing, question, isFollowUp, isWhole: !tokens.some(isUnexplained), isLoneWord };
}
