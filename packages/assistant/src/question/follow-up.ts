import type { Matter, Mention, Question } from './question';
import type { When } from './time/when';

const isToday = ({ days, daysLater }: When) => !daysLater && (!days || (days.kind === 'ahead' && days.first === 0));

function isOneDay({ days, until }: When): boolean {
  if (until?.days && days) return false;
  return !days || days.kind === 'weekday' || days.kind === 'date' || (days.kind === 'ahead' && days.count === 1);
}

const hasHours = ({ part, clock, until }: When) => (part ?? clock ?? until?.clock ?? until?.part) !== undefined;

/** "And at 7?" keeps the day. "And Sunday?" keeps the hours, unless they were today's, as in "tonight". */
function completeTime(when: When, earlier: When[]): When[] {
  const [last] = earlier;
  if (!last) return [when];
  if (when.daysLater)
    return [
      { ...(isToday(last) ? {} : last), ...when, days: last.days, daysLater: when.daysLater + (last.daysLater ?? 0) },
    ];
  if (hasHours(when))
    return [when.days || when.until?.days ? when : { ...when, days: last.days, daysLater: last.daysLater }];
  const kept = earlier.filter(
    (other) => hasHours(other) && (other.clock || !other.days || !isToday(other)) && !other.until?.days,
  );
  if (!when.days || !isOneDay(when) || isToday(when) || kept.length === 0) return [when];
  return kept.map((other) => ({
    ...other,
    days: when.days,
    daysLater: undefined,
    clock: other.clock && { isFromToday: isToday(other), ...other.clock },
  }));
}

function timesOf(question: Question, matter: Matter, earlier: Question, isElliptical: boolean): When[] {
  if (question.whens.length === 0) {
    // An earlier question's day must not hide a warning that is in force now.
    if (question.subjects.includes('warnings')) return [];
    const looksAhead = matter.ask === 'stops' || (matter.ask === 'when' && earlier.whens.every(isToday));
    const picksDay = matter.byDay || (!isElliptical && (matter.ask === 'best' || matter.ask === 'most'));
    return earlier.whens.filter(
      (when) => !(picksDay && isOneDay(when)) && !(when.moment && (looksAhead || !isElliptical)),
    );
  }
  const needsEarlier = (when: When) => isElliptical || !when.days;
  if (!question.whens.some(needsEarlier)) return question.whens;
  return question.whens.flatMap((when) => (needsEarlier(when) ? completeTime(when, earlier.whens) : when));
}

function matterOf(question: Question, earlier: Question, isFollowUp: boolean): Matter {
  const isPlain = question.ask === 'whether';
  if (question.subjects.length > 0) {
    const keepsChoosing = isFollowUp && isPlain && earlier.ask === 'best';
    return keepsChoosing ? { ...question, ask: earlier.ask, byDay: earlier.byDay } : question;
  }
  // After "which day is warmest?", "and tomorrow?" asks how warm that day is.
  const wasAboutDays = earlier.byDay || (earlier.ask === 'more' && earlier.places.length < 2);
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
    subjects,
    ask,
    isReversed,
    byDay,
    quantity,
    whens: timesOf(question, matter, earlier, isElliptical),
    places: question.places.length > 0 ? [...question.places, ...rival] : earlierPlaces,
    measures: isElliptical ? { ...earlier.measures, ...question.measures } : question.measures,
    wantsReason: question.wantsReason,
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
  return asksWhich && whens[0] ? { ...filled, whens: [whens[0], ...filled.whens] } : filled;
}
