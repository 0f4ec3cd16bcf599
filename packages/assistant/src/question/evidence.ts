import type { Subject } from '@weather/languages/assistant/concepts';
import { isUnspaced, type PlainText, typedBetween } from '../text/normalise';
import { isUnexplained, type Token } from '../text/token';
import type { Question } from './question';
import { isActivity } from './subjects';
import type { When } from './time/when';

/** How much a question's most telling subject says, from the least. An `activity` needs a "should I?" beside it. */
const STRENGTHS = ['none', 'activity', 'weak', 'strong', 'weather'] as const;
export type Strength = (typeof STRENGTHS)[number];

/** What speaks for and against a text being about the weather. */
export interface Evidence {
  strength: Strength;
  hasSeveral: boolean;
  /** It is one word, without even a question mark. */
  isOneWord: boolean;
  hasTime: boolean;
  /** A lone "today" or "this month" may be about anything, where "tomorrow" or "tonight" asks for a forecast. */
  looksAhead: boolean;
  hasPlace: boolean;
  /** About how many words are unexplained. */
  doubt: number;
  /** How many weak words of other domains it holds. */
  otherDomains: number;
}

const OCCASION_DOUBT = 1.5;
const CLAUSE_END = /[,.;!?،؟。，、！？](?!\d)/;
/** What a word of another domain counts for in a clause of its own. */
const ASIDE_SHARE = 0.4;

function strengthOf({ name, weak }: { name: Subject; weak: boolean }): Strength {
  if (isActivity(name) || name === 'windows') return 'activity';
  if (weak) return 'weak';
  return name === 'weather' ? name : 'strong';
}

/** Two characters without spaces make about one word. A doubtful name explains nothing. */
function doubtOf(token: Token, { plain }: PlainText): number {
  if (token.senses.place?.weak) return 1;
  if (token.senses.occasion) return OCCASION_DOUBT;
  if (!isUnexplained(token)) return 0;
  return isUnspaced(plain.charCodeAt(token.start)) ? 0.5 : 1;
}

const looksAhead = ({ days, part, ahead }: When) =>
  (part ?? ahead) !== undefined ||
  (days?.kind === 'ahead' ? days.first + days.count > 1 : ['weekday', 'weekend', 'week'].includes(days?.kind ?? ''));

/** In "I have the dentist at ten, will I stay dry?", the first clause is only the occasion. */
function asidesAmong(tokens: readonly Token[], text: PlainText): Token[] {
  const clauses: Token[][] = [[]];
  tokens.forEach((token, index) => {
    clauses.at(-1)?.push(token);
    if (CLAUSE_END.test(typedBetween(text, token.start, tokens[index + 1]?.start ?? token.start))) clauses.push([]);
  });
  return clauses.filter((clause) => !clause.some(({ senses }) => senses.subject)).flat();
}

export function evidenceIn(tokens: readonly Token[], text: PlainText, { whens, places }: Question): Evidence {
  const evidence: Evidence = {
    strength: 'none',
    hasSeveral: false,
    isOneWord: tokens.length === 1 && !/[ ?？؟]/.test(text.typed.trim()),
    hasTime: whens.length > 0,
    looksAhead: whens.some(looksAhead),
    hasPlace: places.length > 0 && !tokens.some(({ senses }) => senses.place?.weak),
    doubt: 0,
    otherDomains: 0,
  };
  let first: Subject | undefined;
  for (const token of tokens) {
    const { subject, offTopic } = token.senses;
    evidence.doubt += doubtOf(token, text);
    if (offTopic) evidence.otherDomains++;
    if (!subject) continue;
    first ??= subject.name;
    evidence.hasSeveral ||= subject.name !== first;
    const strength = strengthOf(subject);
    if (STRENGTHS.indexOf(strength) > STRENGTHS.indexOf(evidence.strength)) evidence.strength = strength;
  }
  if (!first || evidence.doubt + evidence.otherDomains === 0 || !CLAUSE_END.test(text.typed)) return evidence;
  for (const token of asidesAmong(tokens, text)) {
    evidence.doubt -= doubtOf(token, text);
    if (token.senses.offTopic) evidence.otherDomains -= 1 - ASIDE_SHARE;
  }
  return evidence;
}
