import {
  type AirReport,
  ageOf,
  type ForecastSnapshot,
  HOUR,
  isStale,
  MINUTE,
  type Nowcast,
  type Position,
  positionKey,
  roundPosition,
  type WarningReport,
} from '@weather/core';
import type { Storage } from '../services/storage';
import { storageKey } from './stored';

/** What is saved for a place, each under the name of its route. */
export interface Reports {
  forecast: ForecastSnapshot;
  warnings: WarningReport;
  air: AirReport;
  nowcast: Nowcast;
}
export type ReportKind = keyof Reports;
export type Report = Reports[ReportKind];

export const CHECK_AGE_EVERY_MS = MINUTE;

const IS_OLD: { [Kind in ReportKind]: (report: Reports[Kind], now: number) => boolean } = {
  forecast: isStale,
  // MeteoAlarm's terms allow no longer a delay, so the last check before it has passed renews them.
  warnings: (report, now) => ageOf(report, now) + CHECK_AGE_EVERY_MS > 10 * MINUTE,
  air: (report, now) => ageOf(report, now) > 3 * HOUR,
  nowcast: (report, now) => ageOf(report, now) > (report.covered ? 12 * MINUTE : 6 * HOUR),
};

export const REPORT_KINDS = Object.keys(IS_OLD) as ReportKind[];

/** A report from the future means that the device's clock was put back, so its age is unknown. */
export const needsRenewing = <Kind extends ReportKind>(kind: Kind, report: Reports[Kind], now: number) =>
  ageOf(report, now) < -5 * MINUTE || IS_OLD[kind](report, now);

const PREFIX = storageKey('weather/');

/** Each report has a key of its own, so that a start reads one place's weather however many are saved. */
export const reportKey = (kind: ReportKind, position: Position) =>
  `${PREFIX}${positionKey(roundPosition(position))}/${kind}`;

export async function removeReports(storage: Storage, isUnwanted: (key: string) => boolean): Promise<void> {
  try {
    const keys = await storage.getAllKeys();
    await storage.multiRemove(keys.filter((key) => key.startsWith(PREFIX) && isUnwanted(key)));
  } catch {
    // They go at the next attempt.
  }
}
