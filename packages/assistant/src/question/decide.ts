import type { PlainText } from '../text/normalise';
import { isStrong, opensTime, type Senses } from '../text/senses';
import type { Token, Utterance } from '../text/token';
import { type Evidence, evidenceIn } from './evidence';
import { isCity } from './places/candidate';
import { pointsOf } from './points';
import type { Question } from './question';
import { isOneDay } from './time/when';

/** A `fragment` is about the weather only if the conversation already is. */
export type Standing = 'weather' | 'fragment' | 'courtesy' | 'other';

const MOST_UNEXPLAINED_IN_FRAGMENT = 2;
const MOST_UNEXPLAINED_IN_THANKS = 3;
const SHORT_TOKENS = 4;

/** Without a subject or one of these, only a lone time or place can open a conversation. */
export const needsNoSubject = ({
  senses: { outside, courtesy, byHour, more, less, than, best, unit, above, below },
}: Token) => outside ?? courtesy ?? byHour ?? more ?? less ?? than ?? best ?? unit ?? above ?? below;

/** What "and tomorrow at 7 in Rome?" is made of. */
const isPlaceWord = ({ subject, place, placeCue, followUp, how, and }: Senses) =>
  subject ?? place ?? placeCue ?? followUp ?? how ?? and;
const linksTime = (senses: Senses) => opensTime(senses) ?? senses.between ?? senses.from ?? senses.until;

/** In a weather app, "Rome tomorrow", "what about Friday?" and "the next three days" can mean nothing else. */
function isTimeOrPlaceAlone({ tokens, said }: Utterance, { places, whens }: Question, evidence: Evidence): boolean {
  const { hasTime, looksAhead, strength, doubt } = evidence;
  if (doubt > 0 || Math.max(places.length, whens.length) > (said.and ? 2 : 1)) return false;
  const [place] = places;
  const isTown = place?.kind === 'listed' && place.matches.some((match) => !match.alias && (hasTime || isCity(match)));
  const isPointed =
    isTown ||
    (looksAhead && whens.some(({ days, clock }) => days && (!clock || said.how))) ||
    (hasTime && (strength !== 'none' || said.followUp));
  if (!isPointed) return false;
  const others = tokens.filter(
    ({ senses }) => !(isPlaceWord(senses) ?? (hasTime && (senses.isTimeWord || linksTime(senses)))),
  );
  const mostFiller = [
    isTown && hasTime,
    looksAhead && (said.how ?? said.followUp),
    looksAhead && (isTown || strength !== 'none' || whens.some((when) => !isOneDay(when))),
  ].filter(Boolean).length;
  return others.length <= mostFiller && others.every(({ senses }) => senses.filler);
}

function isFragment({ tokens, said }: Utterance, question: Question, evidence: Evidence): boolean {
  const { places, ask, wantsReason, refersBack, measures, quantity } = question;
  const { strength, hasTime, hasPlace, doubt } = evidence;
  if (hasPlace || (hasTime && !said.pastTense)) return doubt <= MOST_UNEXPLAINED_IN_FRAGMENT;
  if (places.length > 0) return doubt <= 1;
  if (ask !== 'whether' || strength === 'weak') return doubt <= Number(tokens.length <= SHORT_TOKENS);
  const saysSomething = hasTime || strength !== 'none' || wantsReason || quantity || Object.keys(measures).length > 0;
  return doubt < 1 && !!(saysSomething || (refersBack && !said.courtesy));
}

function isCourtesy({ tokens, said }: Utterance, { doubt }: Evidence): boolean {
  const isThanks = tokens.some(({ senses }) => senses.courtesy?.name === 'thanks');
  return !!said.courtesy && doubt <= (isThanks ? MOST_UNEXPLAINED_IN_THANKS : Number(tokens.length <= SHORT_TOKENS));
}

/** "Where is the forecast from?", "you were wrong about the rain yesterday", "OK, I'll take the umbrella, thanks". */
function isAboutUs({ tokens, said }: Utterance, { hasTime, hasPlace, otherDomains, doubt }: Evidence): boolean {
  if (!said.courtesy || (hasTime && !said.pastTense) || hasPlace || otherDomains + doubt > 1) return false;
  const says = (name: string) => tokens.some(({ senses }) => senses.courtesy?.name === name);
  const signsOff =
    tokens[0]?.senses.courtesy?.name === 'agreement' && tokens.at(-1)?.senses.courtesy?.name === 'thanks';
  return says('source') || says('complaint') || (signsOff && !said.suitable);
}

/** Whether a question is ours to answer. The first rule that applies decides. */
export function decide(utterance: Utterance, text: PlainText, question: Question): Standing {
  const { tokens, said } = utterance;
  if (said.offTopic && tokens.some(({ senses }) => isStrong(senses.offTopic))) return 'other';
  const evidence = evidenceIn(tokens, text, question);
  const { otherDomains, doubt } = evidence;
  if (isAboutUs(utterance, evidence)) return 'courtesy';
  if (question.quantity?.kind === 'conversion' && otherDomains + doubt === 0) return 'weather';
  if (pointsOf(utterance, question, evidence) >= 0) return 'weather';
  if (otherDomains > 0) return 'other';
  if (isTimeOrPlaceAlone(utterance, question, evidence)) return 'weather';
  const onlyThanks = said.courtesy?.name === 'thanks' && question.wantsReason;
  if (!onlyThanks && isFragment(utterance, question, evidence)) return 'fragment';
  return isCourtesy(utterance, evidence) ? 'courtesy' : 'other';
}
