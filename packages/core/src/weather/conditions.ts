export type Family = 'sky' | 'fog' | 'rain' | 'ice' | 'sleet' | 'snow' | 'thunder' | 'unknown';

/** From the least to the most worth mentioning. */
const TABLE = {
  unknown: { family: 'unknown', codes: [] },
  clear: { family: 'sky', codes: [0] },
  mainlyClear: { family: 'sky', codes: [1] },
  partlyCloudy: { family: 'sky', codes: [2] },
  overcast: { family: 'sky', codes: [3] },
  fog: { family: 'fog', codes: [45, 48] },
  drizzle: { family: 'rain', codes: [51, 53, 55] },
  lightRain: { family: 'rain', codes: [61] },
  showers: { family: 'rain', codes: [80, 81] },
  rain: { family: 'rain', codes: [63] },
  heavyShowers: { family: 'rain', codes: [82] },
  heavyRain: { family: 'rain', codes: [65] },
  sleet: { family: 'sleet', codes: [68, 69, 83, 84] },
  lightSnow: { family: 'snow', codes: [71, 77] },
  snowShowers: { family: 'snow', codes: [85, 86] },
  snow: { family: 'snow', codes: [73] },
  heavySnow: { family: 'snow', codes: [75] },
  freezingDrizzle: { family: 'ice', codes: [56, 57] },
  freezingRain: { family: 'ice', codes: [66, 67] },
  thunderstorm: { family: 'thunder', codes: [95] },
  // Providers give 96 and 99 without knowing of any hail, so none is promised.
  heavyThunderstorm: { family: 'thunder', codes: [96, 97, 99] },
} satisfies Record<string, { family: Family; codes: number[] }>;

export type Condition = keyof typeof TABLE;
const CONDITIONS = Object.keys(TABLE) as Condition[];

const BY_CODE = new Map(
  CONDITIONS.flatMap((condition) => TABLE[condition].codes.map((code) => [code, condition] as const)),
);
export const WEATHER_CODES = [...BY_CODE.keys()];

export const conditionOf = (code: number | null): Condition => (code !== null && BY_CODE.get(code)) || 'unknown';
export const familyOf = (code: number | null): Family => TABLE[conditionOf(code)].family;
export const importanceOf = (code: number | null) => CONDITIONS.indexOf(conditionOf(code));

export function isFalling(code: number | null): boolean {
  const family = familyOf(code);
  return family !== 'sky' && family !== 'fog' && family !== 'unknown';
}
