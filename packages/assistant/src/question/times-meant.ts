import type { Senses } from '../text/senses';
import type { Matter } from './question';
import { isActivity } from './subjects';
import { dayAhead, isOneDay, THIS_WEEK, type When } from './time/when';

const OUTING_MINUTES = 3 * 60;
const LATEST_DAWN_MINUTES = 8 * 60;

/** "When will it stop raining?" and "the next sunny day" look on from now, and name no time. */
function isOutlook({ ask, byDay, subjects }: Matter, { moment, days, daysLater, isLength }: When): boolean {
  // Whether to water tonight hangs on tomorrow's rain too.
  if (subjects[0] === 'watering') return !days || (days.kind === 'ahead' && days.first + days.count === 1);
  if (isLength) return ask === 'when' || ask === 'best';
  return (
    ['when', 'stops', 'most', 'best', 'turns'].includes(ask) &&
    !days &&
    (moment === 'now' || moment === 'soon' || (!!daysLater && byDay))
  );
}

/** "The coldest night" is one of the week's. */
const acrossTheWeek = ({ ask, byDay }: Matter, when: When): When =>
  (ask === 'most' || byDay) && when.part && !when.days && !when.clock ? { ...when, ...THIS_WEEK } : when;

/** "I work until ten, is it cold then?" */
const atItsEnd = (when: When): When =>
  when.until?.clock && !when.clock ? { ...when, ...when.until, until: undefined } : when;

/** "Will it stop by five?" is told when it does. */
const withoutDeadline = ({ ask }: Matter, when: When): When =>
  ask === 'stops' && when.until && !when.until.days ? { days: when.days ?? dayAhead(0) } : when;

/** Frost and fog come at dawn, and not at five in the afternoon. */
function atDawn({ subjects: [subject = 'weather'] }: Matter, when: When): When {
  if (!['frost', 'ice', 'windscreen', 'fog', 'low'].includes(subject) || when.until) return when;
  const { clock, part } = when;
  if (clock)
    return clock.half || part || clock.minutes > LATEST_DAWN_MINUTES
      ? when
      : { ...when, clock: { ...clock, half: 'am' } };
  return part === 'morning' && subject !== 'fog' && !when.days ? { ...when, part: 'earlyMorning' } : when;
}

/** A match "from 7" lasts a few hours, not until midnight. */
function asOuting({ ask, subjects }: Matter, when: When): When {
  if (!when.onwards || !when.clock || when.until || ask !== 'whether' || !subjects.some(isActivity)) return when;
  return { ...when, until: { clock: { minutes: (when.clock.minutes + OUTING_MINUTES) % (12 * 60) } } };
}

/** "Is it freezing out?" is about now, and "what time is it warmest?" about today. */
function impliedTimes({ ask, subjects, byDay }: Matter, said: Senses): When[] {
  if (said.whatTime && !byDay && ['most', 'turns', 'best'].includes(ask))
    return [{ days: dayAhead(0), isImplied: true }];
  const isAboutNow =
    said.outside && ask === 'whether' && ['frost', 'ice', 'fog', 'sun', 'cloud', 'snow'].includes(subjects[0] ?? '');
  return isAboutNow ? [{ moment: 'now' }] : [];
}

const ADJUSTMENTS = [atDawn, asOuting, withoutDeadline, acrossTheWeek];

/** The times that a question is about, which what it asks can make other than those that it names. */
export function timesMeant(named: When[], matter: Matter, said: Senses): When[] {
  // "This weekend, is Saturday or Sunday better?"
  const namesTwoDays = named.length > 2 && named.filter((when) => when.days && isOneDay(when)).length > 1;
  const whens = named
    .filter((when) => !isOutlook(matter, when) && (!namesTwoDays || isOneDay(when)))
    .map((when) => ADJUSTMENTS.reduce((meant, adjust) => adjust(matter, meant), said.thatTime ? atItsEnd(when) : when));
  return whens.length > 0 ? whens : impliedTimes(matter, said);
}
