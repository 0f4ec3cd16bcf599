import { hourOf, isWet, mean, STRONG_WIND_FORCE } from '@weather/core';
import type { Gear } from '@weather/languages/assistant/concepts';
import type { Calendar } from '../spans/calendar';
import type { Span } from '../spans/span';
import { cloudCoverOf, skyFact, uvFact } from './atmosphere';
import { chartOf } from './charts';
import { type Answer, type Fact, factsOr, present } from './fact';
import { answerWeather } from './overview';
import { fallChart, fallFact, howMuchFalls, tellsOfFall, wetnessOf } from './rain';
import { extremeFact, feelOf, temperatureFact } from './temperature';
import { windFact } from './wind';

type Need = 'yes' | 'maybe' | 'no';

const CHILLY_ROOM_C = 8;
const UP_HOUR = 7;
const BED_HOUR = 22;

/** How it feels on average. Nobody dresses for four in the morning unless they asked about it. */
function dressedFor({ rows, figures }: Span): number | null {
  const waking = rows.filter(({ time }) => hourOf(time) >= UP_HOUR && hourOf(time) < BED_HOUR);
  return mean(waking.length > 0 ? waking : rows, (row) => row.feelsLikeC ?? row.tempC) ?? figures.maxC;
}

/** Grades a figure against the values from which it is a yes and a maybe. They may run upwards or downwards. */
function graded(value: number | null, yes: number, maybe: number): Need | undefined {
  if (value === null) return undefined;
  const reaches = (limit: number) => (yes > maybe ? value >= limit : value <= limit);
  if (reaches(yes)) return 'yes';
  return reaches(maybe) ? 'maybe' : 'no';
}

const BY_LIKELIHOOD = { likely: 'yes', possible: 'maybe', unlikely: 'no', unknown: undefined } as const;
const againstRain = (span: Span) => BY_LIKELIHOOD[wetnessOf('rain', span).likelihood];

const NEEDS: Record<Gear, (span: Span) => Need | undefined> = {
  umbrella: againstRain,
  raincoat: againstRain,
  boots: (span) => ((dressedFor(span) ?? 1) <= 0 ? 'yes' : againstRain(span)),
  coat: (span) => graded(dressedFor(span), 9, 20),
  gloves: (span) => graded(dressedFor(span), 2, 6),
  shorts: (span) => graded(dressedFor(span), 21, 18),
  sunscreen: ({ figures: { uvMax } }) => graded(uvMax && Math.round(uvMax), 5, 3),
  sunglasses: (span) => (span.figures.isDay ? graded(cloudCoverOf(span), 40, 75) : 'no'),
  watering: ({ figures }) => graded(figures.precipMm, 1, 5),
  windscreen: ({ figures }) => graded(figures.minC, 0, 3),
  windows: (span) =>
    (span.figures.beaufort ?? 0) >= STRONG_WIND_FORCE || (span.figures.minC ?? 0) < CHILLY_ROOM_C
      ? 'yes'
      : againstRain(span),
};

export const needFor = (what: Gear, span: Span) => NEEDS[what](span);

function reasonFor(what: Gear, span: Span, calendar: Calendar): Answer {
  switch (what) {
    case 'umbrella':
    case 'raincoat': {
      const isWindy = (span.figures.beaufort ?? 0) >= STRONG_WIND_FORCE;
      return {
        facts: [fallFact('rain', span, calendar)],
        extras: present(isWindy && windFact(span)),
        chart: fallChart('rain', span, calendar),
      };
    }
    case 'boots':
      return { facts: [fallFact('rain', span, calendar)], extras: present(temperatureFact(span)) };
    case 'sunscreen':
      return { facts: present(uvFact(span)), chart: chartOf('uvIndex', span, calendar) };
    case 'sunglasses':
      return { facts: factsOr(skyFact(span, calendar), span.name) };
    case 'watering':
      return { facts: howMuchFalls('rain', span, calendar).facts };
    case 'windows':
      return answerWeather(span, calendar);
    case 'windscreen':
      return { facts: present(extremeFact('low', span)) };
    default:
      return {
        facts: factsOr(temperatureFact(span), span.name),
        extras: what === 'coat' ? [fallFact('rain', span, calendar)].filter(tellsOfFall) : [],
      };
  }
}

/** Whether to take or do something, and the figure that says so. */
export function answerGear(what: Gear, span: Span, calendar: Calendar): Answer {
  const need = needFor(what, span);
  if (!need) return { facts: factsOr(undefined, span.name) };
  const reason = reasonFor(what, span, calendar);
  return { ...reason, facts: [{ say: 'gear', what, need }, ...reason.facts] };
}

export function answerClothes(span: Span): Answer {
  const felt = dressedFor(span);
  if (felt === null) return { facts: factsOr(undefined, span.name) };
  const { likelihood } = wetnessOf('rain', span);
  const umbrella: Fact = { say: 'gear', what: 'umbrella', need: likelihood === 'likely' ? 'yes' : 'maybe' };
  return {
    facts: [{ say: 'clothes', feel: feelOf(felt) }, ...factsOr(temperatureFact(span), span.name)],
    extras: present(isWet(likelihood) && umbrella),
  };
}
