import type { Turn } from '@weather/core';
import { completeFrom } from './follow-up';
import type { Ask, Question } from './question';
import type { Reading } from './read';
import { isActivity } from './subjects';

/** Twice what ten ordinary questions hold. It bounds what a history of the longest messages can cost. */
const MOST_CHARACTERS_READ = 1200;

type Asking = Extract<Reading, { question: Question }>;

function completed({ question, standing, isFollowUp }: Asking, earlier: Question | undefined): Question | undefined {
  if (earlier) return completeFrom(earlier, question, isFollowUp);
  if (standing === 'fragment') return undefined;
  return question.subjects.length > 0 ? question : { ...question, subjects: ['weather'] };
}

/** Whether it is a comparison, once it is known which times and places the conversation holds. */
function settledAsk({ ask, subjects, whens: [when, second], places }: Question): Ask {
  // "A barbecue on Saturday or Sunday?"
  if (ask === 'whether' && when?.days && second?.days && !when.clock && subjects.some(isActivity)) return 'more';
  if (ask !== 'more' || second || places.length > 1) return ask;
  if (subjects.some(isActivity)) return when ? 'whether' : 'best';
  if (!when) return places.length === 0 ? 'turns' : ask;
  // "Does it cool down in the evening?" wants the evening's figures.
  return when.part ? 'whether' : ask;
}

function settled(question: Question): Question {
  const ask = settledAsk(question);
  const isHere = question.namesSpot && question.places.length === 0;
  return ask === question.ask && !isHere
    ? question
    : { ...question, ask, places: isHere ? [{ kind: 'here' }] : question.places };
}

/** "What is force 5?" leaves the conversation where it was, and so does a lone word that may have been no place. */
const isAside = ({ question: { quantity }, isLoneWord }: Asking) =>
  isLoneWord || (quantity !== undefined && quantity.kind !== 'threshold');

/** Whether these messages, the oldest first, leave nothing to take from any before them. */
function standAlone(askings: Asking[]): boolean {
  const [oldest] = askings;
  if (oldest?.standing !== 'weather' || oldest.isFollowUp || oldest.question.subjects.length === 0) return false;
  const setsTime = ({ question: { whens, subjects }, isFollowUp }: Asking) =>
    !isFollowUp &&
    subjects.length > 0 &&
    whens.length > 0 &&
    whens.every(({ days, moment, ahead }) => days ?? moment ?? ahead);
  return askings.some(setsTime) && askings.some(({ question }) => question.places.length > 0);
}

/** The latest question, completed from as many earlier ones as it needs. `undefined` for a fragment that follows none. */
export function inContext(
  latest: Asking,
  history: Turn[],
  readTurn: (turn: Turn, reply: Turn | undefined) => Reading,
): Question | undefined {
  const askings = [latest];
  let charactersRead = 0;
  for (let index = history.length - 1; index >= 0 && !standAlone(askings); index--) {
    const turn = history[index] as Turn;
    if (turn.role !== 'user') continue;
    if (charactersRead > MOST_CHARACTERS_READ) break;
    charactersRead += turn.text.length;
    const reading = readTurn(turn, history[index + 1]);
    if ('question' in reading && !isAside(reading)) askings.unshift(reading);
  }
  const question = askings.reduce<Question | undefined>((earlier, asking) => completed(asking, earlier), undefined);
  return question && settled(question);
}
