import type { DayPart } from '@weather/languages/assistant/concepts';
import type { Matter, Mention, Question } from './question';
import { isActivity } from './subjects';
import { dayAhead, isOneDay, type When } from './time/when';

const isToday = ({ days, daysLater }: When) => !daysLater && (!days || (days.kind === 'ahead' && days.first === 0));

const hasHours = ({ part, clock, until }: When) => (part ?? clock ?? until?.clock ?? until?.part) !== undefined;

const NEXT_PARTS: Partial<Record<DayPart, DayPart>> = {
  earlyHours: 'morning',
  earlyMorning: 'morning',
  morning: 'afternoon',
  midday: 'afternoon',
  afternoon: 'evening',
  lateAfternoon: 'evening',
  evening: 'lateNight',
};

/** "And an hour later?", "and after that?" */
function laterThan(last: When, { minutesLater, moment }: When): When | undefined {
  if (minutesLater && last.clock && !last.until)
    return { ...last, minutesLater: minutesLater + (last.minutesLater ?? 0) };
  if (moment !== 'later') return undefined;
  const clock = last.until?.clock ?? last.clock;
  if (clock) return { ...last, clock, part: last.until?.part ?? last.part, until: undefined, onwards: true };
  return last.part && NEXT_PARTS[last.part] && { ...last, part: NEXT_PARTS[last.part] };
}

/** "And at 7?" keeps the day. "And Sunday?" keeps the hours, unless they were today's, as in "tonight". */
function completeTime(when: When, earlier: When[]): When[] {
  const [last] = earlier;
  if (!last) return [when];
  const later = !when.days && !hasHours(when) && laterThan(last, when);
  if (later) return [later];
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

const isChoosing = ({ ask }: Matter) => ask === 'best' || ask === 'most' || ask === 'turns';

/** After "which day is warmest?", "is it windy then?" and "at what time?" are about that day. */
function meansChosenTime(question: Question, matter: Matter, earlier: Question): boolean {
  if (matter === earlier || matter.byDay || isChoosing(matter) || matter.ask === 'more') return false;
  if (matter.ask === 'when' || matter.ask === 'stops') return question.subjects.length === 0 && isChoosing(earlier);
  return earlier.whens.length <= 1 && (question.refersBack || isChoosing(earlier));
}

/** The earlier times that still hold for a question that names none. */
function timesKept(question: Question, matter: Matter, earlier: Question, isElliptical: boolean): When[] {
  // An earlier question's day must not hide a warning that is in force now.
  if (question.subjects.includes('warnings') || matter.ask === 'turns') return [];
  if (meansChosenTime(question, matter, earlier)) return [{ chosenBy: earlier }];
  const looksAhead = matter.ask === 'stops' || (matter.ask === 'when' && earlier.whens.every(isToday));
  const picksDay = matter.byDay || (!isElliptical && isChoosing(matter));
  const picksHour = isChoosing(question) || question.ask === 'when' || question.ask === 'stops';
  return earlier.whens
    .filter((when) => !(picksDay && isOneDay(when)) && !(when.moment && (looksAhead || !isElliptical)))
    .map((when) => (picksHour && when.clock ? { days: when.days ?? dayAhead(0), daysLater: when.daysLater } : when));
}

function timesOf(question: Question, matter: Matter, earlier: Question, isElliptical: boolean): When[] {
  if (question.whens.length === 0) return timesKept(question, matter, earlier, isElliptical);
  const whens = question.whens.flatMap((when) =>
    isElliptical || !when.days ? completeTime(when, earlier.whens) : when,
  );
  // "Is Wednesday any better?" sets Wednesday against the day last spoken of.
  const [rival, ...others] = earlier.whens;
  const needsRival = question.ask === 'more' && whens.length === 1 && question.places.length === 0;
  return needsRival && rival?.days && others.length === 0 ? [...whens, rival] : whens;
}

function matterOf(question: Question, earlier: Question, isFollowUp: boolean): Matter {
  const isPlain = question.ask === 'whether';
  const [subject] = question.subjects;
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
    subjects,
    ask,
    isReversed,
    byDay,
    quantity,
    whens: timesOf(question, matter, earlier, isElliptical),
    places: question.places.length > 0 ? [...question.places, ...rival] : earlierPlaces,
    measures: isElliptical ? { ...earlier.measures, ...question.measures } : question.measures,
    wantsReason: question.wantsReason,
    refersBack: question.refersBack,
    namesSpot: question.namesSpot,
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
