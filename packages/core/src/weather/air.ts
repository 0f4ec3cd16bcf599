import { type AirHour, type AirReport, type AirScale, POLLENS, type Pollen } from '../schemas/air';
import { HOUR } from '../time';

/** Both scales have six bands; 0 is the cleanest. */
export type AirBand = 0 | 1 | 2 | 3 | 4 | 5;

/** The highest index of each band but the last. */
export const AIR_BAND_TOPS: Record<AirScale, number[]> = {
  european: [20, 40, 60, 80, 100],
  us: [50, 100, 150, 200, 300],
};

export const airBandOf = (scale: AirScale, index: number) =>
  AIR_BAND_TOPS[scale].filter((top) => Math.round(index) > top).length as AirBand;

export const POLLEN_LEVELS = ['low', 'moderate', 'high', 'veryHigh'] as const;
export type PollenLevel = (typeof POLLEN_LEVELS)[number];

/** Grains per cubic metre at which each level begins, on the US National Allergy Bureau's scale. */
const TREE = [1, 15, 90, 1500];
const WEED = [1, 10, 50, 500];
const LEVEL_STARTS: Record<Pollen, number[]> = {
  alder: TREE,
  birch: TREE,
  olive: TREE,
  grass: [1, 5, 20, 200],
  mugwort: WEED,
  ragweed: WEED,
};

export const airBetween = ({ hourly }: AirReport, from: number, to: number) =>
  hourly.filter(({ time }) => Date.parse(time) + HOUR > from && Date.parse(time) < to);

export const airAt = (report: AirReport, now: number): AirHour | undefined => airBetween(report, now, now + 1)[0];

/** Each plant in the air at its peak over those hours, the worst first. */
export function pollenLevels(hours: readonly AirHour[]): { plant: Pollen; level: PollenLevel }[] {
  return POLLENS.flatMap((plant) => {
    const peak = Math.max(0, ...hours.map((hour) => hour.pollen?.[plant] ?? 0));
    const level = POLLEN_LEVELS[LEVEL_STARTS[plant].filter((start) => peak >= start).length - 1];
    return level ? [{ plant, level }] : [];
  }).sort((a, b) => POLLEN_LEVELS.indexOf(b.level) - POLLEN_LEVELS.indexOf(a.level));
}
