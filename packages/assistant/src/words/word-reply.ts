import { type ChatReply, type ChatRequest, completeMeasures, type Medium, todayAt } from '@weather/core';
import type { Understanding } from '../question/understand';
import { linesOf } from '../reply/lines';
import type { Plan } from '../reply/plan';
import { FRESH_STARTS, followUps } from '../reply/suggestions';
import { compose } from './compose';

export function wordReply(
  understood: Understanding,
  { kind, passages, sides = [], chart }: Plan,
  request: ChatRequest,
  now: number,
): ChatReply {
  const { language } = understood;
  const asked = understood.kind === 'weather' ? understood : undefined;
  const wanted = asked?.question.measures ?? {};
  const scene = passages.find((passage) => passage.scene)?.scene;
  const measures = Object.assign(completeMeasures(request), wanted);
  const today = scene?.calendar.today ?? todayAt(request.forecast.hourly, now);
  // A word that we could not explain may have been a place, so the reply then says which one it is about.
  const namesPlaces = !!asked && (asked.question.places.length > 0 || !asked.isWhole);
  const lines = linesOf(passages, { namesPlaces, dropsTimes: language.replies.time.sameTime !== undefined });
  const suggestions = asked && sides[0] ? followUps(asked.question, sides[0]) : FRESH_STARTS;
  const render = (medium: Medium) =>
    compose(lines, { language, measures, medium, today, namesScale: wanted.units !== undefined }, request.place);
  const { text, lead } = render('written');
  return {
    text,
    lead,
    speech: render('spoken').text,
    lang: language.terms.lang,
    kind,
    topics: asked?.question.subjects ?? [],
    dates: [...new Set(sides.flatMap(({ span }) => span.dates))].sort(),
    place: scene?.place ?? null,
    suggestions: suggestions.map((suggestion) => language.replies.suggestions[suggestion]),
    chart,
  };
}
