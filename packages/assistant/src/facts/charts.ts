import { type ChatChart, type Hour, isWetQuarter, type RainSoon, rowsAhead, rowsOn, type Summary } from '@weather/core';
import type { Calendar } from '../spans/calendar';
import type { Span } from '../spans/span';

type Measure = ChatChart['measure'];

const FEWEST_POINTS = 4;
const DAILY_FIGURE = {
  precipProb: 'precipProbMax',
  precipMm: 'precipMm',
  tempC: 'maxC',
  windKmh: 'windMaxKmh',
  uvIndex: 'uvMax',
} satisfies Record<Measure, keyof Summary>;

function pointsOf(
  measure: Measure,
  span: Span,
  { hourly, now }: Calendar,
  marked: ReadonlySet<Hour>,
): ChatChart['points'] {
  if (span.days) {
    return span.days.flatMap(({ rows, figures }) =>
      rows[0]
        ? { time: rows[0].time, value: figures[DAILY_FIGURE[measure]], highlight: rows.some((row) => marked.has(row)) }
        : [],
    );
  }
  // A few hours are shown within their day.
  const rows = span.rows.length >= FEWEST_POINTS ? span.rows : rowsAhead(rowsOn(hourly, span.dates[0] ?? ''), now);
  return rows.map((row) => ({ time: row.time, value: row[measure], highlight: marked.has(row) }));
}

/** The course of one measure over a span, with the rows that the reply is about marked. */
export function chartOf(
  measure: Measure,
  span: Span,
  calendar: Calendar,
  marked: readonly Hour[] = span.rows,
): ChatChart | undefined {
  if (span.shape === 'now') return undefined;
  const points = pointsOf(measure, span, calendar, new Set(marked));
  const isWorthShowing =
    points.filter(({ value }) => value !== null).length >= FEWEST_POINTS &&
    points.some(({ value }) => value !== points[0]?.value);
  return isWorthShowing ? { measure, step: span.days ? 'day' : 'hour', points } : undefined;
}

export const nowcastChart = ({ quarters }: RainSoon): ChatChart => ({
  measure: 'precipMm',
  step: 'quarter',
  points: quarters.map((quarter) => ({
    time: quarter.time,
    value: quarter.precipMm,
    highlight: isWetQuarter(quarter),
  })),
});
