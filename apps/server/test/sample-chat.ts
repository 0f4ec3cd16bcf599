import { createAssistant } from '@weather/assistant';
import { dateOf, placeTime, weekdayOf } from '@weather/core';
import { AMSTERDAM, sampleForecast } from '@weather/core/dev';
import { assistantLanguages } from '@weather/languages/assistant/all';
import { loadDirectory } from '../src/features/places';

/** A Monday morning, on the sample week's clock. */
export const MONDAY = Date.parse('2027-05-10T09:20:00+01:00');

const shortDay = (date) => assistantLanguages.en.terms.shortWeekdays[weekdayOf(date)];

function describeSpan({ span, scene }) {
  const at = (instant) => placeTime(scene.calendar.hourly, instant);
  const clock = (instant) => at(instant).slice(11, 16);
  const { shape, from, to } = span.days?.at(-1) ?? span;
  const hours = { point: ` ${clock(from)}`, hours: ` ${clock(from)}-${clock(to)}` }[shape] ?? '';
  if (span.days) return `${shortDay(span.dates[0])}-${shortDay(span.dates.at(-1))}${hours}`;
  return shape === 'now' ? 'now' : `${shortDay(dateOf(at(from)))}${hours}`;
}

/** The real assistant and place list with no server, and the sample week as the weather everywhere. */
export function sampleChat({
  now = MONDAY,
  place = AMSTERDAM,
  offsetMinutes,
  change,
  forecast,
  warnings,
  air,
  nowcast,
  ...options
} = {}) {
  const week = forecast ?? sampleForecast({ now, place, offsetMinutes, change });
  const assistant = createAssistant({
    languages: Object.values(assistantLanguages),
    findPlaces: loadDirectory(),
    weatherAt: () => week,
    warningsAt: () => warnings,
    airAt: () => air,
    nowcastAt: () => nowcast,
    ...options,
  });

  /** ` > ` parts the turns of a conversation. */
  function requestOf(turns, fields) {
    const earlier = typeof turns === 'string' ? turns.split(' > ') : [...turns];
    const text = earlier.pop();
    const history = earlier.map((said) => ({ role: 'user', text: said }));
    return { text, history, place, forecast: week, units: 'metric', lang: 'en', ...fields };
  }

  return {
    assistant,
    forecast: week,
    requestOf,
    ask: (turns, fields?) => assistant.reply(requestOf(turns, fields), now),

    /** How a question was read, in the form that the languages' examples give. */
    async readingOf(turns, fields?) {
      const request = requestOf(turns, fields);
      const understood = assistant.understand(request);
      const { kind, sides } = await assistant.plan(understood, request, now);
      if (!sides)
        return kind === 'answer' ? `${understood.question.quantity.kind} ${understood.question.quantity.value}` : kind;
      const { subjects, places, quantity } = understood.question;
      const limit = quantity?.kind === 'threshold' && `${quantity.isAbove ? '>' : '<'}${quantity.value}`;
      const ask = limit || understood.question.ask;
      const distinct = (describe) => [...new Set(sides.map(describe))].join(', ');
      const where =
        places.length > 0 ? ` @${distinct(({ scene }) => loadDirectory().byId(scene.place.id, 'en').name)}` : '';
      return `${subjects.join('+')}${ask === 'whether' ? '' : `:${ask}`} ${distinct(describeSpan)}${where}`;
    },
  };
}
