/** Levels are in dB below the loudest possible, read this often. */
export const READING_MS = 100;

const FAINTEST_VOICE_DB = -50;
const LOUDEST_ROOM_DB = -30;
/** Speech rises and falls by at least this much. A fan does not. */
const SWING_DB = 8;
/** Digital silence reads far lower than any room. */
const QUIETEST_ROOM_DB = -70;
/** The quietest tenth is passed over, since a microphone reads nothing while it wakes. */
const ROOM_QUANTILE = 0.1;
const READINGS_IN_A_CLICK = 2;
const READINGS_IN_A_PAUSE = 1500 / READING_MS;
const READINGS_BEFORE_GIVING_UP = 6000 / READING_MS;

function rangeOf(levels: readonly number[]) {
  const rising = [...levels].sort((a, b) => a - b);
  const room = rising[Math.floor(rising.length * ROOM_QUANTILE)] ?? 0;
  return { room: Math.max(room, QUIETEST_ROOM_DB), peak: rising.at(-1) ?? 0 };
}

/** Without readings, nothing is known to be silent. */
export function isSilent(levels: readonly number[]): boolean {
  const { room, peak } = rangeOf(levels);
  return peak < FAINTEST_VOICE_DB || (peak < LOUDEST_ROOM_DB && peak - room < SWING_DB);
}

/** The speaker has finished, or never began. Quiet is judged against the room, so that it works in a street too. */
export function hasFallenSilent(levels: readonly number[]): boolean {
  const { room, peak } = rangeOf(levels);
  if (peak < FAINTEST_VOICE_DB || peak - room < SWING_DB) return levels.length >= READINGS_BEFORE_GIVING_UP;
  const isLoud = (level: number) => level >= (room + peak) / 2;
  const hasSpoken = levels.filter(isLoud).length > READINGS_IN_A_CLICK || levels.length >= READINGS_BEFORE_GIVING_UP;
  return hasSpoken && !levels.slice(-READINGS_IN_A_PAUSE).some(isLoud);
}
