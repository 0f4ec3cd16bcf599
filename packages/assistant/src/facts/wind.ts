import { beaufortOf, GALE_FORCE, type Hour, rowsAhead, STRONG_WIND_FORCE } from '@weather/core';
import type { Breeze } from '@weather/languages/assistant/concepts';
import type { Calendar } from '../spans/calendar';
import type { Span } from '../spans/span';
import { atMoment, type Fact, figure } from './fact';

const EASING_FORCES = 2;
const NOTICEABLE_FORCE = 4;

/** Each, with the force that it stays under. */
const BREEZES: [Breeze, number][] = [
  ['calm', 2],
  ['light', NOTICEABLE_FORCE],
  ['moderate', STRONG_WIND_FORCE],
  ['strong', GALE_FORCE],
];

export const breezeOf = (force: number): Breeze => BREEZES.find(([, under]) => force < under)?.[0] ?? 'gale';

/** The span's windiest day, or the span itself. */
export const windiestOf = (span: Span) =>
  span.days?.find(({ figures }) => figures.windMaxKmh === span.figures.windMaxKmh) ?? span;

export function windFact({ name: when, rows, figures }: Span): Fact | undefined {
  const { beaufort, windMaxKmh, windDirDeg, gustMaxKmh } = figures;
  if (beaufort === null || windMaxKmh === null) return undefined;
  return {
    say: 'wind',
    when,
    isPeak: rows.length !== 1,
    name: figure('beaufortName', beaufort),
    force: figure('whole', beaufort),
    speed: figure('speed', windMaxKmh),
    direction: beaufort > 0 ? figure('windFrom', windDirDeg) : undefined,
    gusts: (gustMaxKmh ?? 0) > windMaxKmh ? figure('speed', gustMaxKmh) : undefined,
  };
}

export const strongWindFact = (span: Span) =>
  (span.figures.beaufort ?? 0) >= STRONG_WIND_FORCE ? windFact(windiestOf(span)) : undefined;

export function gustsFact({ name: when, figures }: Span): Fact | undefined {
  const speed = figure('speed', figures.gustMaxKmh);
  return speed && { say: 'gusts', when, speed };
}

/** When the wind first falls well below that of the first row. */
function dropIn(rows: readonly Hour[]): Fact | undefined {
  const start = beaufortOf(rows[0]?.windKmh ?? 0);
  if (start < NOTICEABLE_FORCE) return undefined;
  for (const { time, windKmh } of rows) {
    const force = beaufortOf(windKmh) ?? start;
    if (force <= start - EASING_FORCES && force < STRONG_WIND_FORCE)
      return { say: 'windDrops', when: atMoment(time), force: figure('whole', force) };
  }
  return undefined;
}

/** When the wind that the span starts with eases, or else its strongest. That may be after its end. */
export function windDropsFact({ rows, figures, from }: Span, { hourly }: Calendar): Fact | undefined {
  const peak = rows.findIndex(({ windKmh }) => windKmh === figures.windMaxKmh);
  return dropIn(rows) ?? dropIn(rows.slice(peak)) ?? dropIn(rowsAhead(hourly, from));
}
