import type { DayPart } from '@weather/languages/assistant/concepts';
import { readingsOf } from '../spans/hours';
import type { Matter, Question } from './question';
import { dayAhead, hasHours, isOneDay, type When } from './time/when';

const isToday = ({ days, daysLater, chosenBy }: When) =>
  !daysLater && !chosenBy && (!days || (days.kind === 'ahead' && days.first === 0));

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

/** After "at four in the afternoon", "and at six?" is not dawn. */
function inSameHalf({ clock, part }: When, last: When): When['clock'] {
  const [before = 0] = readingsOf(last);
  return clock && !clock.half && !part && before >= 12 * 60 && clock.minutes < 11 * 60
    ? { ...clock, half: 'pm' }
    : clock;
}

/** "And at 7?" keeps the day. "And Sunday?" keeps the hours, unless they were today's, as in "tonight". */
function completeTime(when: When, earlier: When[], keepsHours: boolean): When[] {
  const [last] = earlier;
  if (!last) return [when];
  const later = !when.days && !hasHours(when) && laterThan(last, when);
  if (later) return [later];
  if (when.daysLater && last.days?.kind === 'weekend') return [{ days: { kind: 'weekend', week: 1 } }];
  if (when.daysLater)
    return [
      { ...(isToday(last) ? {} : last), ...when, days: last.days, daysLater: when.daysLater + (last.daysLater ?? 0) },
    ];
  if (when.until && !when.part && !when.clock && !when.days && !when.until.days)
    return [{ ...last, until: when.until }];
  if (hasHours(when))
    return [
      when.days || when.until?.days
        ? when
        : {
            ...when,
            clock: inSameHalf(when, last),
            days: last.days,
            daysLater: last.daysLater,
            lasting: last.lasting,
            chosenBy: last.chosenBy,
          },
    ];
  const kept = earlier.filter(
    (other) => hasHours(other) && (keepsHours || other.clock || !other.days || !isToday(other)) && !other.until?.days,
  );
  if (!when.days || !isOneDay(when) || isToday(when) || kept.length === 0) return [when];
  return kept.map((other) => ({
    ...other,
    days: when.days,
    daysLater: undefined,
    chosenBy: undefined,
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

/** The times of a question, as the one before it completes them. */
export function timesOf(question: Question, matter: Matter, earlier: Question, isElliptical: boolean): When[] {
  // After a question on tomorrow, "all day?" and "is it raining hard?" are not about today.
  const [first] = question.whens;
  const givesWay =
    first?.isImplied &&
    !hasHours(first) &&
    earlier.whens.length > 0 &&
    (first.days || question.refersBack || question.ask === 'howMuch');
  if (givesWay && first.days && isChoosing(earlier)) return [{ chosenBy: earlier }];
  if (givesWay && first.days) return earlier.whens.map(({ days = first.days, daysLater }) => ({ days, daysLater }));
  if (question.whens.length === 0 || givesWay) return timesKept(question, matter, earlier, isElliptical);
  const before =
    isChoosing(earlier) && !isChoosing(matter) && matter.ask !== 'more' ? [{ chosenBy: earlier }] : earlier.whens;
  const whens = question.whens.flatMap((when) =>
    isElliptical || !when.days ? completeTime(when, when.days ? earlier.whens : before, question.refersBack) : when,
  );
  // "Is Wednesday any better?" sets Wednesday against the day last spoken of.
  const [rival, ...others] = earlier.whens;
  const needsRival =
    question.ask === 'more' &&
    whens.length === 1 &&
    question.places.length === 0 &&
    (first?.days || (rival && hasHours(rival)));
  return needsRival && rival?.days && others.length === 0 ? [...whens, rival] : whens;
}
