import { beaufortOf, familyOf, type Hour, isFalling, rainLikelihood } from '@weather/core';
import type { Activity, Obstacle } from '@weather/languages/assistant/concepts';
import type { Note } from '@weather/languages/assistant/replies';
import { isSnowy } from './fall';

export interface Limits {
  celsius: [coldest: number, hottest: number];
  /** Beaufort forces. */
  wind: [least: number, most: number];
  /** Left out, it is done in the hours when people are up, light or dark. */
  needs?: 'light' | 'dark';
  mostCloud?: number;
  /** What may fall without spoiling it. */
  shrugsOff?: 'rain' | 'snow';
  /** Fog and ice make it unsafe. */
  isTravel?: boolean;
  /** Rain within so many hours undoes it. */
  dryHoursAfter?: number;
  /** The hours that it takes, where those of an outing will not do. */
  hours?: number;
  /** Whoever asks when to do it wants the first good time, not the week's best. */
  isDaily?: boolean;
  /** What we cannot know about it. */
  caveat?: Note;
}

export const LIMITS: Record<Activity, Limits> = {
  outdoors: { celsius: [10, 31], wind: [0, 5], isDaily: true },
  walking: { celsius: [0, 30], wind: [0, 6], isDaily: true },
  running: { celsius: [0, 25], wind: [0, 5], isDaily: true },
  cycling: { celsius: [5, 31], wind: [0, 4], isTravel: true },
  motorbike: { celsius: [7, 36], wind: [0, 5], isTravel: true },
  hiking: { celsius: [3, 29], wind: [0, 5], needs: 'light', isTravel: true },
  sport: { celsius: [7, 30], wind: [0, 4] },
  picnic: { celsius: [16, 31], wind: [0, 4], needs: 'light' },
  barbecue: { celsius: [13, 33], wind: [0, 4] },
  camping: { celsius: [8, 32], wind: [0, 4] },
  beach: { celsius: [19, 37], wind: [0, 4], needs: 'light', mostCloud: 70, caveat: 'overLand' },
  swimming: { celsius: [21, 40], wind: [0, 4], needs: 'light', caveat: 'overLand' },
  sailing: { celsius: [7, 36], wind: [2, 5], needs: 'light', isTravel: true, caveat: 'overLand' },
  watersports: { celsius: [12, 37], wind: [0, 3], needs: 'light', isTravel: true, caveat: 'overLand' },
  surfing: { celsius: [10, 37], wind: [3, 6], needs: 'light', shrugsOff: 'rain', caveat: 'overLand' },
  fishing: { celsius: [3, 32], wind: [0, 4], caveat: 'overLand' },
  skiing: { celsius: [-18, 5], wind: [0, 5], needs: 'light', shrugsOff: 'snow', caveat: 'noSnowDepth' },
  kite: { celsius: [3, 33], wind: [2, 5], needs: 'light' },
  drone: { celsius: [0, 38], wind: [0, 4], needs: 'light', isTravel: true },
  stargazing: { celsius: [-15, 35], wind: [0, 6], needs: 'dark', mostCloud: 30 },
  driving: { celsius: [-25, 48], wind: [0, 6], shrugsOff: 'rain', isTravel: true },
  gardening: { celsius: [6, 30], wind: [0, 5], needs: 'light' },
  painting: { celsius: [8, 32], wind: [0, 4], needs: 'light', dryHoursAfter: 24 },
  spraying: { celsius: [6, 27], wind: [0, 3], dryHoursAfter: 6 },
  laundry: { celsius: [6, 48], wind: [0, 6], hours: 6, isDaily: true },
  carWash: { celsius: [3, 38], wind: [0, 6], dryHoursAfter: 36 },
};

export interface Hindrance {
  obstacle: Obstacle | 'wet' | 'wind';
  /** It rules the activity out, and does not just make it less pleasant. */
  isGrave: boolean;
}

const GRAVE_DEGREES = 5;
const GRAVE_FORCES = 2;
const GRAVE_CLOUD = 35;
const DOWNPOUR_MM = 4;
/** Gusts usually run two forces above the wind, and count when they exceed that. */
const GUST_FORCES = 2;

/** How far a figure is past its limit: any excess hinders, and `grave` of it rules the activity out. */
const past = (obstacle: Hindrance['obstacle'], excess: number, grave: number) =>
  excess > 0 && { obstacle, isGrave: excess >= grave };

function wetHindrance(row: Hour, { shrugsOff }: Limits): Hindrance | false {
  if (shrugsOff === (isSnowy(row) ? 'snow' : 'rain'))
    return past('wet', (row.precipMm ?? 0) / row.hours - DOWNPOUR_MM, DOWNPOUR_MM);
  const likelihood = rainLikelihood(row.precipProb, row.precipMm);
  const isWet = likelihood === 'likely' || likelihood === 'possible' || isFalling(row.weatherCode);
  return isWet && { obstacle: 'wet', isGrave: likelihood === 'likely' };
}

/** What most stands in the way in one row. */
export function hindranceIn(row: Hour, limits: Limits): Hindrance | undefined {
  const {
    celsius: [coldest, hottest],
    wind: [least, most],
    needs,
    mostCloud = 100,
    isTravel,
    caveat,
  } = limits;
  const family = familyOf(row.weatherCode);
  const celsius = row.tempC ?? coldest;
  const force = beaufortOf(row.windKmh) ?? least;
  const strongest = Math.max(force, beaufortOf(row.gustKmh ?? 0) - GUST_FORCES);
  const found = [
    family === 'thunder' && { obstacle: family, isGrave: true },
    (family === 'ice' || (!!isTravel && celsius <= 0)) && { obstacle: 'ice', isGrave: family === 'ice' },
    past('wind', strongest - most, caveat === 'overLand' ? 1 : GRAVE_FORCES),
    wetHindrance(row, limits),
    needs === (row.isDay ? 'dark' : 'light') && { obstacle: row.isDay ? 'light' : 'dark', isGrave: true },
    !!isTravel && family === 'fog' && { obstacle: family, isGrave: false },
    past('heat', Math.max(celsius, row.feelsLikeC ?? celsius) - hottest, GRAVE_DEGREES),
    past('cold', coldest - celsius, GRAVE_DEGREES),
    past('calm', least - force, GRAVE_FORCES),
    past('cloud', (row.cloudCover ?? 0) - mostCloud, GRAVE_CLOUD),
  ].filter((hindrance): hindrance is Hindrance => hindrance !== false);
  return found.find(({ isGrave }) => isGrave) ?? found[0];
}

/** Ranks hours that are all within the limits: mild, bright, dry and, unless wind is wanted, still. */
export function comfortOf(row: Hour, { celsius: [coldest, hottest], wind: [least, most], needs }: Limits): number {
  const ideal = coldest + (hottest - coldest) * 0.6;
  const idealForce = least > 0 ? (least + most) / 2 : 0;
  const offWind = Math.abs((beaufortOf(row.windKmh) ?? idealForce) - idealForce);
  return -(
    Math.abs((row.tempC ?? ideal) - ideal) / 2 +
    offWind +
    (row.isDay || needs === 'dark' ? 0 : 3) +
    (row.cloudCover ?? 0) / 30 +
    (row.precipProb ?? 0) / 10
  );
}
