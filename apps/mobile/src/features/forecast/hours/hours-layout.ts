import { type Hour, type Measures, type Summary, summarise } from '@weather/core';
import { space, TYPE_SIZES } from '../../../ui/theme';
import { temperatureScale } from '../plot';
import { labelRoomAt } from '../point-label';

export const HOUR_SYMBOL_SIZE = 32;
export const RAIN_BAR_HEIGHT = 24;
const LINE_HEIGHT = 32;
const HOUR_WIDTHS = { '24h': 50, '12h': 58 };
const SPAN_WIDTH = 66;

export interface HourColumnLayout {
  row: Hour;
  figures: Summary;
  /** From the start of the strip. */
  offset: number;
  width: number;
  /** Of the temperature, from the top of its band. */
  y: number | null;
}

/** The heights of the bands that all columns share, from the top. */
function bandsFor(rows: readonly Hour[], textScale: number) {
  const line = TYPE_SIZES.caption.lineHeight * textScale;
  const labelRoom = labelRoomAt(textScale);
  const hasSpans = rows.some(isSpan);
  return {
    time: hasSpans ? 2 * line : line,
    symbol: HOUR_SYMBOL_SIZE + space.sm,
    temperature: labelRoom + LINE_HEIGHT + (hasSpans ? labelRoom : space.sm),
    rain: rows.every(isDry) ? 0 : RAIN_BAR_HEIGHT + line + space.xs,
    wind: line + space.md,
    gusts: line + space.sm,
    humidity: line + space.sm,
  };
}
export type Bands = ReturnType<typeof bandsFor>;

export const isSpan = (row: Hour) => row.hours > 1;

const LEAST_SHOWN_PERCENT = 10;

/** Known to bring nothing worth a figure. An unknown hour is not dry. */
export const isDry = ({ precipProb, precipMm }: Hour) =>
  precipProb === null ? precipMm === 0 : precipProb < LEAST_SHOWN_PERCENT && !precipMm;

interface Room {
  /** Columns grow to fill this width when they are few. */
  viewWidth: number;
  textScale: number;
  measures: Measures;
}

export function layOutHours(rows: readonly Hour[], { viewWidth, textScale, measures }: Room) {
  const items = rows.map((row) => ({
    row,
    figures: summarise([row]),
    width: (isSpan(row) ? SPAN_WIDTH : HOUR_WIDTHS[measures.clock]) * textScale,
  }));
  const stretch = Math.max(1, viewWidth / items.reduce((sum, { width }) => sum + width, 0));
  const highs = items.map(({ figures }) => figures.maxC);
  const yOf = temperatureScale(highs, { units: measures.units, top: labelRoomAt(textScale), height: LINE_HEIGHT });

  let stripWidth = 0;
  const columns: HourColumnLayout[] = [];
  for (const { row, figures, width } of items) {
    columns.push({ row, figures, offset: stripWidth, width: width * stretch, y: yOf(figures.maxC) });
    stripWidth += width * stretch;
  }
  return { columns, stripWidth, bands: bandsFor(rows, textScale) };
}
export type HoursLayout = ReturnType<typeof layOutHours>;
