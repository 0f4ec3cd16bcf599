import type { Subject } from '@weather/languages/assistant/concepts';
import { isStrong, type Senses } from '../text/senses';
import { sensesAt, type Token, type Utterance } from '../text/token';
import type { Ask, Matter, Quantity } from './question';
import { isAbsentAt, isActivity, subjectsOf } from './subjects';

function askOf(said: Senses): Ask {
  if (said.stops) return 'stops';
  if (said.byHour) return 'byHour';
  if (said.best) return 'best';
  if (said.most ?? said.least) return 'most';
  if (said.more ?? said.less ?? said.than) return 'more';
  if (said.starts ?? said.when ?? said.whichDay) return 'when';
  return said.howMuch ? 'howMuch' : 'whether';
}

/** "The day" as such, as in "le jour le plus chaud", and not three days, this day or the day Monday. */
function speaksOfADay({ tokens, said }: Utterance): boolean {
  if (!said.timeUnit || said.day || said.weekday) return false;
  const pinsItDown = (token: Token | undefined) => {
    const { number, weekday, next, than } = token?.senses ?? {};
    return isStrong(number) || (weekday ?? next ?? than ?? token?.senses.this);
  };
  const isDay = ({ senses: { timeUnit } }: Token, index: number) =>
    timeUnit?.name === 'day' &&
    timeUnit.number === 0 &&
    !pinsItDown(tokens[index - 1]) &&
    !pinsItDown(tokens[index + 1]);
  return tokens.some(isDay);
}

const isKindOfDay = ({ subject, more, most }: Senses) =>
  !!subject && !(more ?? most) && ['sun', 'dry', 'hot', 'rain', 'calm'].includes(subject.name);

/** "The next sunny day", "any dry days", "two days without rain". */
function seeksDays({ tokens, said }: Utterance): boolean {
  if (said.inARow || !said.timeUnit) return !!said.inARow;
  const index = tokens.findIndex(({ senses }) => senses.timeUnit?.name === 'day');
  const { timeUnit } = sensesAt(tokens, index);
  if (!timeUnit) return false;
  const isOfAKind = [-1, 1].some((offset) => isKindOfDay(sensesAt(tokens, index + offset)));
  const lacksSomething = tokens.some((_, at) => isAbsentAt(tokens, at));
  if (said.next ?? said.ordinal) return (isOfAKind || (lacksSomething && !said.number)) && timeUnit.number === 0;
  if (said.day || said.weekday || sensesAt(tokens, index - 2).hence) return false;
  return (isOfAKind && timeUnit.weak) || lacksSomething;
}

/** "When does it get warmer?", "how long will the cold last?", "when is the good weather back?" */
function awaitsTurn(ask: Ask, subject: Subject | undefined, said: Senses): boolean {
  if (ask === 'more') return !!said.when && !(subject && isActivity(subject));
  if (subject === 'weather') return ask === 'stops';
  return (subject === 'hot' || subject === 'cold') && (ask === 'stops' || (ask === 'when' && !said.when));
}

/** A number may say what it measures by its unit alone: "over 50 km/h", "above 20". */
function subjectMeasured(said: Senses): Subject {
  const unit = said.unit?.name ?? 'degrees';
  if (unit === 'millimetres' || unit === 'inches') return 'rain';
  return ['degrees', 'metric', 'imperial'].includes(unit) ? 'temperature' : 'wind';
}

export function matterOf(utterance: Utterance, quantity: Quantity | undefined): Matter {
  const { said } = utterance;
  if (quantity) {
    const measured = subjectsOf(utterance, false).filter((subject) => subject !== 'weather' && subject !== 'frost');
    const subjects = measured.length > 0 ? measured : [subjectMeasured(said)];
    return { subjects, ask: 'whether', isReversed: false, byDay: false, quantity };
  }
  if (seeksDays(utterance))
    return { subjects: subjectsOf(utterance, true), ask: 'when', isReversed: false, byDay: true, quantity };

  const ask = askOf(said);
  const byDay = !!said.whichDay || (speaksOfADay(utterance) && ['best', 'most', 'more', 'when'].includes(ask));
  const subjects = subjectsOf(utterance, byDay || ask === 'best' || !!said.when);
  // "How many knots?"
  if (subjects.length === 0 && said.unit && subjectMeasured(said) === 'wind') subjects.push('wind');
  const [subject] = subjects;
  if (subject === 'dry' && ask === 'howMuch')
    return { subjects, ask: 'when', isReversed: false, byDay: true, quantity };
  const isReversed = !!(said.least ?? said.less);
  if (!byDay && awaitsTurn(ask, subject, said)) {
    const awaitsEnd = ask === 'stops' && subject !== 'weather';
    return { subjects, ask: 'turns', isReversed: isReversed || awaitsEnd, byDay, quantity };
  }
  const picksOne = ask === 'more' && (byDay || said.when);
  const picking = subject || isReversed ? 'most' : 'best';
  return { subjects, ask: picksOne ? picking : ask, isReversed, byDay, quantity };
}
