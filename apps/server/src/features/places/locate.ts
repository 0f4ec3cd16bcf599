import zoneAt from '@photostructure/tz-lookup';
import { type Position, roundPosition } from '@weather/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import { cell } from './columns';
import { createExtents, WIDEST_RADIUS_KM } from './extent';
import type { Towns } from './towns';
import type { Point } from './types';

interface Located {
  town: number;
  point: Point;
}

const EDGE = 1;
/** A neighbourhood this remote from a city is still that city. */
const OUTSKIRTS = 1.5;
/** This close to a town, its zone is surer than the coarse map of zones. */
const SAME_ZONE_KM = 5;
const MOST_REMEMBERED = 20_000;

/** A small integer for each rounded position, far cheaper than writing its two numbers as text. */
const squareOf = ({ lat, lon }: Position) => Math.round(lat * 100) * 40_000 + Math.round(lon * 100);

const mostPopulous = (rows: number[]) => Math.min(...rows);

function plantTree(towns: Towns): KDBush {
  const tree = new KDBush(towns.count, undefined, Float32Array);
  for (let town = 0; town < towns.count; town++) {
    const { lat, lon } = towns.position(town);
    tree.add(lon, lat);
  }
  return tree.finish();
}

/** Which town a position lies in or near. That town's own point, once rounded, always leads to it again. */
export function createLocator(towns: Towns): (position: Position) => Located {
  const tree = plantTree(towns);
  const { kmTo, remoteness, pull, canContain } = createExtents(towns);

  /** The strongest first. */
  const townsReaching = (position: Position, edge: number) =>
    around(tree, position.lon, position.lat, Number.POSITIVE_INFINITY, edge * WIDEST_RADIUS_KM)
      .filter((town) => remoteness(town, position) <= edge)
      .sort((a, b) => pull(b, position) - pull(a, position));

  /** A town keeps the square that its own point lies in, unless it is a part of a city. */
  function ownerOf(resident: number, position: Position): number {
    const isNeighbourhood = towns.isNeighbourhood(resident);
    const city = townsReaching(position, isNeighbourhood ? OUTSKIRTS : EDGE)
      .filter((town) => isNeighbourhood || pull(town, position) > pull(resident, position))
      .find((town) => canContain(town, resident) && wholeOf(town) === town);
    return city ?? resident;
  }

  function townAt(position: Position): number | undefined {
    const reaching = townsReaching(position, EDGE);
    const residents = reaching.filter((town) => squareOf(towns.position(town)) === squareOf(position));
    if (residents.length > 0) return ownerOf(mostPopulous(residents), position);

    const [innermost] = reaching.toSorted((a, b) => remoteness(a, position) - remoteness(b, position));
    if (innermost === undefined) return undefined;
    const strongest = reaching
      // A city does not reach across a border: Hoboken is not New York, nor Kehl Strasbourg.
      .filter((town) => towns.region(town) === towns.region(innermost))
      .find((town) => towns.isNeighbourhood(town) || wholeOf(town) === town);
    return strongest === undefined ? undefined : wholeOf(strongest);
  }

  /** The town itself, or the city that it is a part of. */
  const wholeOf = (town: number): number => townAt(roundPosition(towns.position(town))) ?? town;

  function locate(position: Position): Located {
    const inside = townAt(position);
    if (inside !== undefined) return { town: inside, point: towns.point(inside) };
    const closest = cell(around(tree, position.lon, position.lat, 1), 0);
    const town = wholeOf(closest);
    const point = { ...towns.point(town), ...position, near: true, elevation: null };
    if (kmTo(closest, position) > SAME_ZONE_KM) point.timezone = zoneAt(position.lat, position.lon);
    return { town, point };
  }

  const remembered = new LRUCache<number, Located>({ max: MOST_REMEMBERED });
  return (position) => {
    const square = squareOf(position);
    let located = remembered.get(square);
    if (!located) {
      located = locate(roundPosition(position));
      remembered.set(square, located);
    }
    return located;
  };
}
