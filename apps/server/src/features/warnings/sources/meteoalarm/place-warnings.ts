import { hash } from 'node:crypto';
import { type Outline, toRing } from '../../outlines';
import type { Area, Bulletin } from '../../source';
import type { CapArea, CapWarning } from './feed';
import { type Regions, regionsOfCode } from './regions';

const LEAST_CORNERS = 3;

/** A CAP polygon is `lat,lon lat,lon ...`. */
function outlineOf(polygon: string): Outline | undefined {
  const corners = polygon
    .trim()
    .split(/\s+/)
    .map((corner) => corner.split(',').map(Number).reverse());
  const isSound =
    corners.length >= LEAST_CORNERS && corners.every((pair) => pair.length === 2 && pair.every(Number.isFinite));
  return isSound ? [toRing(corners)] : undefined;
}

const countryOf = (regionCode: string) => regionCode.slice(0, 2);
const isPlaced = (areas: Area[]) => areas.length > 0 && areas.every((area) => area.outlines.length > 0);

/** Gives each area the outlines that it draws or, failing those, of the regions that it names by code. */
export function placeWarnings(issued: CapWarning[], regions: Regions): Bulletin {
  const outlines: Record<string, Outline> = {};
  const countries = new Set<string>();

  function drawn(polygon: string): string[] {
    const key = hash('sha1', polygon, 'base64url');
    const outline = outlines[key] ?? outlineOf(polygon);
    if (!outline) return [];
    outlines[key] = outline;
    return [key];
  }

  function place({ areaDesc: name, polygon, geocode }: CapArea): Area {
    if (polygon.length > 0) return { name, outlines: polygon.flatMap(drawn) };
    const codes = geocode.flatMap(({ valueName, value }) => regionsOfCode(regions, valueName, value));
    for (const code of codes) countries.add(countryOf(code));
    return { name, outlines: codes };
  }

  /** An area may list several regions, under several schemes. One scheme must account for them all. */
  function isFullyKnown({ polygon, geocode }: CapArea): boolean {
    const unknown = geocode.filter(({ valueName, value }) => regionsOfCode(regions, valueName, value).length === 0);
    return polygon.length > 0 || geocode.some((code) => unknown.every(({ valueName }) => valueName !== code.valueName));
  }

  const warnings = issued.map((warning) => ({ ...warning, areas: warning.areas.map(place) }));
  const tiles = Object.entries(regions.outlines).filter(([code]) => countries.has(countryOf(code)));
  return {
    warnings,
    complete: warnings.every(({ areas }) => isPlaced(areas)) && issued.every(({ areas }) => areas.every(isFullyKnown)),
    outlines: { ...outlines, ...Object.fromEntries(tiles) },
    tiled: tiles.length > 0,
  };
}
