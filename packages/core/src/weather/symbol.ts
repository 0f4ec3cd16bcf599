import type { Hour } from '../schemas/forecast';
import { familyOf, importanceOf, isFalling } from './conditions';
import { highest, hoursIn, mean, total } from './figures';
import { POSSIBLE_PERCENT, rainLikelihood } from './rain';

/** Cloud cover at which the sky codes 1, 2 and 3 begin. */
const CLOUD_STEPS = [20, 50, 80];
const OVERCAST = 3;
const NOTICEABLE_MM = 1;
const TRACE_MM = 0.5;

const isDangerous = ({ weatherCode }: Hour) => ['thunder', 'ice'].includes(familyOf(weatherCode));

/** The code that brings the most, by hours and by millimetres. The graver wins a tie. */
function dominantCode(rows: readonly Hour[]): number | null {
  const weights = new Map<number | null, number>();
  for (const { weatherCode, hours, precipMm } of rows) {
    weights.set(weatherCode, (weights.get(weatherCode) ?? 0) + hours + (precipMm ?? 0));
  }
  const [first] = [...weights].sort(
    ([a, aWeight], [b, bWeight]) => bWeight - aWeight || importanceOf(b) - importanceOf(a),
  );
  return first?.[0] ?? null;
}

function skyCode({ weatherCode, cloudCover }: Hour): number | null {
  const family = familyOf(weatherCode);
  if (family === 'sky') return weatherCode;
  if (cloudCover !== null) return CLOUD_STEPS.filter((step) => cloudCover >= step).length;
  return family === 'unknown' ? null : OVERCAST;
}

/** A row's own code, but its sky where a provider calls a trace at a small chance rain. */
export function credibleCode(row: Hour): number | null {
  const isTrace = row.precipProb !== null && row.precipProb < POSSIBLE_PERCENT && (row.precipMm ?? 0) < TRACE_MM;
  return isTrace && isFalling(row.weatherCode) && !isDangerous(row) ? skyCode(row) : row.weatherCode;
}

function marksTheSpan(falling: readonly Hour[], spanHours: number): boolean {
  const mm = total(falling, (row) => row.precipMm);
  const chance = highest(falling, (row) => row.precipProb);
  return hoursIn(falling) * 3 >= spanHours || (mm ?? 0) >= NOTICEABLE_MM || rainLikelihood(chance, mm) === 'likely';
}

/** One code for several rows. Thunder and ice always show; a passing fog or drizzle does not, nor rain in a dry span. */
export function symbolFor(rows: readonly Hour[], isDry: boolean): number | null {
  const spanHours = hoursIn(rows);

  const dangerous = rows.filter(isDangerous);
  if (dangerous.length > 0) return dominantCode(dangerous);
  const falling = rows.filter((row) => isFalling(row.weatherCode));
  if (!isDry && marksTheSpan(falling, spanHours)) return dominantCode(falling);
  const foggy = rows.filter((row) => familyOf(row.weatherCode) === 'fog');
  if (hoursIn(foggy) * 2 >= spanHours) return dominantCode(foggy);
  return mean(rows, skyCode);
}
