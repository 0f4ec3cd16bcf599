import { type Hour, type Measures, type Summary, summarise } from '@weather/core';
import { space, TYPE_SIZES } from '../../../ui/theme';
import { temperatureScale } from '../plot';
import { labelRoomAt } from '../point-label';

export const HOUR_SYMBOL_SIZE = 32;
const RAIN_BAR_HEIGHT = 28;
const FULL_BAR_MM_AN_HOUR = 2.5;
const LINE_HEIGHT = 32;
const NARROW_HOUR_WIDTH = 44;
/** Holds "11 AM" or "0.4 mm". */
const WIDE_HOUR_WIDTH = 56;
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

export const isSpan = (row: Hour) => row.hours > 1;

/** A bar's height shows the chance, or the amount where the source gives no chance. */
export function rainBarOf({ precipProb, precipMm, hours }: Hour): number {
  const share = precipProb === null ? Math.sqrt((precipMm ?? 0) / hours / FULL_BAR_MM_AN_HOUR) : precipProb / 100;
  return Math.round(Math.min(share, 1) * RAIN_BAR_HEIGHT);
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
    rain: Math.max(...rows.map(rainBarOf)) + line + space.xs,
    wind: line + space.md,
    gusts: line + space.sm,
    humidity: line + space.sm,
  };
}
export type Bands = ReturnType<typeof bandsFor>;

/** Leaves half a column at the edge of the view, which shows that there is more to scroll to. */
function hourWidthFor(rows: readonly Hour[], { viewWidth, textScale, measures }: Room): number {
  const hasLongLabels = measures.clock === '12h' || rows.some((row) => row.precipProb === null);
  const leastWidth = (hasLongLabels ? WIDE_HOUR_WIDTH : NARROW_HOUR_WIDTH) * textScale;
  const wholeColumns = Math.floor(viewWidth / leastWidth - 0.5);
  return viewWidth / (Math.max(wholeColumns, 1) + 0.5);
}

interface Room {
  /** Columns grow to fill this width when they are few. */
  viewWidth: number;
  textScale: number;
  measures: Measures;
}

export function layOutHours(rows: readonly Hour[], room: Room) {
  const { viewWidth, textScale, measures } = room;
  const hourWidth = hourWidthFor(rows, room);
  const items = rows.map((row) => ({
    row,
    figures: summarise([row]),
    width: isSpan(row) ? SPAN_WIDTH * textScale : hourWidth,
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
