import { type AirReport, airBandOf, airBetween, pollenLevels } from '@weather/core';
import type { Span } from '../spans/span';
import { type Fact, figure, note } from './fact';

const MOST_PLANTS = 3;

/** The span's worst hour. */
export function airFact({ name: when, from, to }: Span, air: AirReport | undefined): Fact {
  if (!air) return note('airUnavailable');
  const indexes = airBetween(air, from, to).flatMap((hour) => hour.index ?? []);
  if (indexes.length === 0) return { say: 'missing', when };
  const index = Math.max(...indexes);
  return {
    say: 'air',
    when,
    band: { as: 'airBand', scale: air.scale, band: airBandOf(air.scale, index) },
    index: figure('whole', index),
  };
}

export function pollenFact({ name: when, from, to }: Span, air: AirReport | undefined): Fact {
  if (!air) return note('airUnavailable');
  if (!air.hourly.some((hour) => hour.pollen)) return note('pollenNotCovered');
  const hours = airBetween(air, from, to).filter((hour) => hour.pollen);
  if (hours.length === 0) return { say: 'missing', when };
  const levels = pollenLevels(hours).slice(0, MOST_PLANTS);
  return { say: 'pollen', when, levels: levels.length > 0 ? { as: 'pollen', levels } : undefined };
}
