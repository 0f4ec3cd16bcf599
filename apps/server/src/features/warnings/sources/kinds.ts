import type { WarningKind } from '@weather/core';

/** The first match decides: "wind chill" is cold, "coastal flood" is coast and "freezing rain" is ice. */
const BY_NAME: [RegExp, WarningKind][] = [
  [/tornado|waterspout/i, 'tornado'],
  [/hurricane(?! force)|typhoon|tropical/i, 'cyclone'],
  [/thunder/i, 'thunder'],
  [/avalanche/i, 'avalanche'],
  [/coastal|lakeshore|surge|surf|tsunami|rip current|beach|\bseas\b/i, 'coast'],
  [/flood|hydrologic/i, 'flood'],
  [/fog/i, 'fog'],
  [/\bice\b|freezing|flash freeze/i, 'ice'],
  [/snow|blizzard|winter/i, 'snow'],
  [/cold|chill|frost|freeze|arctic/i, 'cold'],
  [/\bheat/i, 'heat'],
  [/fire|red flag/i, 'fire'],
  [/\bair\b|smoke|dust|ashfall/i, 'air'],
  [/wind|gale|squall/i, 'wind'],
  [/\brain/i, 'rain'],
];

/** For an event's English name. */
export const kindOfName = (event: string) => BY_NAME.find(([words]) => words.test(event))?.[1] ?? 'other';

const BY_AWARENESS_TYPE: Record<number, WarningKind> = {
  1: 'wind',
  2: 'snow',
  3: 'thunder',
  4: 'fog',
  5: 'heat',
  6: 'cold',
  7: 'coast',
  8: 'fire',
  9: 'avalanche',
  10: 'rain',
  12: 'flood',
  13: 'flood',
};

/** For a type of MeteoAlarm's, such as "1; Wind". Snow and ice share one, so there the name decides. */
export function kindOfAwarenessType(type: string | null | undefined, event: string): WarningKind {
  const typed = BY_AWARENESS_TYPE[Number.parseInt(type ?? '', 10)];
  const isIceAlone = typed === 'snow' && kindOfName(event) === 'ice' && !/snow/i.test(event);
  return isIceAlone ? 'ice' : (typed ?? kindOfName(event));
}
