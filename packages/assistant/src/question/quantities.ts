import type { Measures } from '@weather/core';
import { isStrong } from '../text/senses';
import { SPENT, sensesAt, type Token, type Utterance } from '../text/token';
import type { Matter, Quantity } from './question';

const STRONGEST_FORCE = 12;
const CHILLY_CELSIUS = 5;
const HOTTEST_CELSIUS = 55;
/** "above" may stand so many tokens from its number: "more than minus 5", "30 度 以上". */
const REACH = [1, 2, 3];

const isForce = (token: Token | undefined) => token?.senses.subject?.name === 'beaufort';

function isTime(tokens: readonly Token[], index: number): boolean {
  const after = sensesAt(tokens, index + 1);
  const { clock, am, pm, month, date } = after;
  const timeUnit = after.this ? undefined : after.timeUnit;
  const before = sensesAt(tokens, index - 1);
  return !!((timeUnit ?? am ?? pm ?? month) || clock?.trails || date?.trails || isStrong(before.clock) || before.month);
}

/** The nearest word that sets a number as a limit. "Colder than 5" is below it. */
function isAboveAt(tokens: readonly Token[], index: number): boolean | undefined {
  if (REACH.some((distance) => sensesAt(tokens, index + distance).below?.trails)) return false;
  for (const distance of REACH) {
    const [before, after] = [sensesAt(tokens, index - distance), sensesAt(tokens, index + distance)];
    if (before.above?.leads || after.above?.trails) return true;
    if (before.below?.leads || before.less) return false;
    if (before.more) return before.subject?.name !== 'cold';
  }
  return undefined;
}

function quantityAt(tokens: readonly Token[], index: number, hasMinusSign: boolean): Quantity | undefined {
  const { number } = sensesAt(tokens, index);
  if (!number || number.weak || isTime(tokens, index)) return undefined;
  const isNegative =
    hasMinusSign ||
    sensesAt(tokens, index - 1).minus?.leads ||
    [1, 2].some((distance) => sensesAt(tokens, index + distance).minus?.trails);
  const value = isNegative ? -number.number : number.number;

  const isAbove = isAboveAt(tokens, index);
  if (isAbove !== undefined) return { kind: 'threshold', value, isAbove };
  const isBesideForce = [1, -1, 2, -2, -3].some((offset) => isForce(tokens[index + offset]));
  if (isBesideForce && value >= 0 && value <= STRONGEST_FORCE) return { kind: 'force', value };

  const scales = tokens.flatMap(({ senses: { unit } }, at) =>
    unit?.name === 'metric' || unit?.name === 'imperial'
      ? [{ from: unit.name, distance: Math.abs(at - index - 0.5) }]
      : [],
  );
  const [nearest, other] = scales.sort((a, b) => a.distance - b.distance);
  const isOnlyTarget = nearest && !other && nearest.distance > 1.5;
  if (isOnlyTarget) return { kind: 'conversion', value, from: nearest.from === 'metric' ? 'imperial' : 'metric' };
  if (nearest && other && other.from !== nearest.from) return { kind: 'conversion', value, from: nearest.from };
  // "Will it be 25 degrees?"
  const isDegrees =
    sensesAt(tokens, index + 1).subject?.name === 'temperature' && !tokens.some(({ senses }) => senses.between);
  return isDegrees ? { kind: 'threshold', value, isAbove: value > CHILLY_CELSIUS } : undefined;
}

/** Finds the number that is a limit, a force or a temperature to convert, and hides it from the reading of times. */
export function takeQuantity({ tokens, said }: Utterance, hasMinusSign: (token: Token) => boolean) {
  const mayHoldOne =
    said.number && (said.above ?? said.below ?? said.more ?? said.less ?? said.unit ?? tokens.some(isForce));
  if (!mayHoldOne) return { quantity: undefined, rest: tokens };
  for (const [index, token] of tokens.entries()) {
    const quantity = token.senses.number && quantityAt(tokens, index, hasMinusSign(token));
    if (quantity)
      return {
        quantity,
        rest: tokens.map((other) => (other === token ? { ...token, senses: SPENT } : other)),
      };
  }
  return { quantity: undefined, rest: tokens };
}

export function measuresOf(tokens: readonly Token[], { quantity, subjects }: Matter): Partial<Measures> {
  const isFahrenheit =
    quantity && quantity.value > HOTTEST_CELSIUS && ['temperature', 'hot', 'high'].includes(subjects[0] ?? '');
  const measures: Partial<Measures> = isFahrenheit ? { units: 'imperial' } : {};
  for (const { senses } of tokens) {
    const unit = senses.unit?.name;
    if (unit === 'metric' || unit === 'imperial') measures.units = unit;
    else if (unit === 'millimetres' || unit === 'inches') measures.units = unit === 'inches' ? 'imperial' : 'metric';
    else if (unit && unit !== 'degrees') measures.windUnit = unit;
  }
  return measures;
}
