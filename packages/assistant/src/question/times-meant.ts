import type { Senses } from '../text/senses';
import type { Matter } from './question';
import { dayAhead, THIS_WEEK, type When } from './time/when';

/** "When will it stop raining?" and "the next sunny day" look on from now, and name no time. */
function isOutlook({ ask, byDay }: Matter, { moment, days, daysLater, isLength }: When): boolean {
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

/** "Is it freezing out?" is about now, and "what time is it warmest?" about today. */
function impliedTimes({ ask, subjects, byDay }: Matter, said: Senses): When[] {
  if (said.whatTime && !byDay && ['most', 'turns', 'best'].includes(ask))
    return [{ days: dayAhead(0), isImplied: true }];
  const isAboutNow =
    said.outside && ask === 'whether' && ['frost', 'ice', 'fog', 'sun', 'cloud', 'snow'].includes(subjects[0] ?? '');
  return isAboutNow ? [{ moment: 'now' }] : [];
}

/** The times that a question is about, which what it asks can make other than those that it names. */
export function timesMeant(named: When[], matter: Matter, said: Senses): When[] {
  const whens = named
    .filter((when) => !isOutlook(matter, when))
    .map((when) => acrossTheWeek(matter, withoutDeadline(matter, said.thatTime ? atItsEnd(when) : when)));
  return whens.length > 0 ? whens : impliedTimes(matter, said);
}
