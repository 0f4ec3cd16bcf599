import { timesOf } from './carried-times';
import type { Matter, Mention, Question } from './question';
import { isActivity } from './subjects';
import { isOneDay } from './time/when';

function matterOf(question: Question, earlier: Question, isFollowUp: boolean): Matter {
  const isPlain = question.ask === 'whether';
  const [subject] = question.subjects;
  // "Will it last long?" after "when does it rain?"
  if (subject === 'weather' && question.ask === 'turns' && earlier.subjects[0] === 'rain' && !question.isComparative)
    return { ...earlier, ask: 'stops' };
  if (subject && !(subject === 'weather' && question.ask === 'more')) {
    const keepsChoosing = isFollowUp && isPlain && earlier.ask === 'best' && isActivity(subject);
    return keepsChoosing ? { ...question, ask: earlier.ask, byDay: earlier.byDay } : question;
  }
  // "When is it better?"
  if (question.ask === 'turns')
    return earlier.subjects.some(isActivity) ? { ...earlier, ask: 'best' } : { ...question, subjects: ['weather'] };
  // After "which day is warmest?", "and tomorrow?" asks how warm that day is.
  const wasAboutDays =
    earlier.byDay || earlier.ask === 'turns' || (earlier.ask === 'more' && earlier.places.length < 2);
  const leavesChoosing = wasAboutDays && question.whens.length === 1 && question.whens.every(isOneDay);
  return isPlain && !leavesChoosing
    ? earlier
    : { ...question, subjects: earlier.subjects, quantity: isPlain ? earlier.quantity : undefined };
}

function filledFrom(earlier: Question, question: Question, isFollowUp: boolean): Question {
  const matter = matterOf(question, earlier, isFollowUp);
  const { subjects, ask, isReversed, byDay, quantity } = matter;
  const isElliptical = isFollowUp || question.subjects.length === 0;
  // A whole new question moves on from a comparison, or from a place that could not be found.
  const movesOn = !isElliptical && question.whens.length > 0;
  const isSettled = earlier.places.length <= 1 && earlier.places[0]?.kind !== 'unknown';
  const earlierPlaces: Mention[] = movesOn && !isSettled ? [{ kind: 'here' }] : earlier.places;
  // "Is it warmer in Paris?" sets Paris against the place last spoken of.
  const needsRival = question.ask === 'more' && question.places.length === 1 && question.whens.length === 0;
  const rival: Mention[] = needsRival ? [(isSettled && earlier.places[0]) || { kind: 'here' }] : [];
  return {
    ...question,
    subjects,
    ask,
    isReversed,
    byDay,
    quantity,
    whens: timesOf(question, matter, earlier, isElliptical),
    places: question.places.length > 0 ? [...question.places, ...rival] : earlierPlaces,
    measures: isElliptical ? { ...earlier.measures, ...question.measures } : question.measures,
    replaced: {
      whens: question.whens.length > 0 ? earlier.whens : [],
      places: question.places.length > 0 ? earlier.places : [],
    },
  };
}

/** Fills what a question leaves unsaid from the one before it. */
export function completeFrom(earlier: Question, question: Question, isFollowUp: boolean): Question {
  const filled = filledFrom(earlier, question, isFollowUp);
  const { whens = [], places = [] } = earlier.replaced ?? {};
  const asksWhich = question.ask === 'more' && question.whens.length + question.places.length === 0;
  if (asksWhich && places[0]?.kind === 'listed') return { ...filled, places: [places[0], ...filled.places] };
  if (asksWhich && whens[0]) return { ...filled, whens: [whens[0], ...filled.whens] };
  if (asksWhich && earlier.places.length < 2 && earlier.whens.some((when) => when.days?.kind === 'weekend'))
    return { ...filled, ask: 'most', byDay: true };
  const both = [...whens, ...earlier.whens];
  const picksOfTwo = question.byDay && question.isComparative && question.whens.length === 0 && both.length === 2;
  return picksOfTwo && both.every((when) => when.days && isOneDay(when)) ? { ...filled, whens: both } : filled;
}
