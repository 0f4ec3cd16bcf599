import { type Warning, type WarningReport, warningEnd, warningsBetween } from '@weather/core';
import { fold } from '@weather/core/fold';
import type { Entry } from '../../platform/providers/entry';
import type { Edition } from '../../platform/providers/reports';
import { timeIn } from '../../platform/zones';
import type { PlaceDirectory, Point } from '../places';
import { reaches } from './outlines';
import type { Area, Bulletin } from './source';

function onClockOf(zone: string, warning: Warning): Warning {
  const local = (time: string) => timeIn(zone, Date.parse(time));
  return {
    ...warning,
    issuedAt: warning.issuedAt && local(warning.issuedAt),
    startsAt: local(warning.startsAt),
    endsAt: warning.endsAt && local(warning.endsAt),
    expiresAt: local(warning.expiresAt),
  };
}

/** Issuers repeat one warning for each district, and a town may touch several. */
function withoutRepeats(warnings: Warning[]): Warning[] {
  const gist = ({ event, severity, startsAt, endsAt, description }: Warning) =>
    JSON.stringify([event, severity, startsAt, endsAt, description]);
  return [...new Map(warnings.map((warning) => [gist(warning), warning])).values()];
}

function match({ warnings, complete, outlines = {}, tiled }: Bulletin, point: Point, places: PlaceDirectory) {
  const around = Object.entries(outlines).flatMap(([key, outline]) => (reaches(outline, point) ? key : []));
  const { town = [], region = [] } = places.areaNames(point.placeId) ?? {};
  const names = [...town, ...region].map(fold);
  const isHere = (area: Area) =>
    area.outlines.length > 0
      ? area.outlines.some((key) => around.includes(key))
      : names.includes(fold(area.name ?? ''));

  return {
    isCertain: complete && (!tiled || around.length > 0),
    found: warnings.flatMap(({ areas, ...warning }): Warning[] => {
      const area = areas ? areas.find(isHere) : { name: warning.area };
      return area ? [{ ...warning, area: area.name }] : [];
    }),
  };
}

/** A point outside any town has the nearest one's country. In another time zone, it may lie abroad or at sea. */
const isSurelyInItsCountry = (point: Point, places: PlaceDirectory) =>
  !point.near || places.byId(point.placeId, 'en')?.timezone === point.timezone;

/** A bulletin that could not be renewed still shows its warnings, but never that there are none. */
export function reportOf(
  { value, fetchedAt, freshUntil }: Entry<Bulletin>,
  point: Point,
  now: number,
  places: PlaceDirectory,
): Edition<WarningReport> | undefined {
  const { found, isCertain } = match(value, point, places);
  const warnings = withoutRepeats(warningsBetween(found, now).map((warning) => onClockOf(point.timezone, warning)));
  const isFresh = now < freshUntil;
  if (!isFresh && warnings.length === 0) return undefined;
  return {
    until: Math.min(...warnings.map(warningEnd), isFresh ? freshUntil : Number.POSITIVE_INFINITY),
    report: {
      covered: isFresh && isCertain && isSurelyInItsCountry(point, places),
      warnings,
      fetchedAt: new Date(fetchedAt).toISOString(),
    },
  };
}
